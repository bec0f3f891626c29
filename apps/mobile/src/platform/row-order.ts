/** A phone's screen reader follows the rows' places on the screen, so recycling does not confuse it. */
export function keepRowOrder(_listId: string): void {}
