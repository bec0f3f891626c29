/** A phone's own modal gives its screen reader's place back. */
export function useFocusReturn(): void {}
