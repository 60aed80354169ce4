/** A phone has the app installed. */
export const keepAppOnDevice = (): void => undefined;
