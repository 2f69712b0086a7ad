/** A native app receives no event before it is closed, so only the browser version warns. */
export function useUnloadWarning(_isEnabled: boolean): void {}
