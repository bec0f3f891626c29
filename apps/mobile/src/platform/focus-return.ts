/** A phone's own modal gives its screen reader's place back. */
export function useFocusReturn(): void {}

/** Moves the focus to the element with this id, and returns the way to give it back. */
export type FocusLoan = (id: string) => (() => void) | undefined;

/** A phone's own snackbar leaves the focus where it is. */
export function offerFocus(): FocusLoan | undefined {
  return undefined;
}
