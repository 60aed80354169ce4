/** Resolves at the first stop signal. Later ones are ignored, since npm repeats a Ctrl-C. */
export function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT'])
      process.on(signal, () => resolve());
  });
}
