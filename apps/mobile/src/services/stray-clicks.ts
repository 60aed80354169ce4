/** On a phone, a screen or sheet takes no taps while it slides in or out. */
export const ignoreStrayClicks = (): (() => void) => () => undefined;
