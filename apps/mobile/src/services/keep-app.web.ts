/** Has the browser keep the app's files. Over plain HTTP it offers no service worker. */
export function keepAppOnDevice(): void {
  if (!isSecureContext || __DEV__) return;
  // A private window may have none either, and with no signal the check for a new release fails.
  navigator.serviceWorker?.register('/app/service-worker.js').catch(() => undefined);
}
