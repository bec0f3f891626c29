/**
 * The fewest slips (a letter added, dropped, changed, or swapped with its neighbour) between what was typed
 * and the whole word, and between it and the word's nearest beginning.
 */
export function slipsBetween(typed: string, word: string): { whole: number; beginning: number } {
  let twoBack: number[] = [];
  let previous = Array.from({ length: word.length + 1 }, (_, column) => column);
  for (let row = 1; row <= typed.length; row++) {
    const current = [row];
    for (let column = 1; column <= word.length; column++) {
      const isSwap = typed[row - 1] === word[column - 2] && typed[row - 2] === word[column - 1];
      current[column] = Math.min(
        (previous[column] ?? Infinity) + 1,
        (current[column - 1] ?? Infinity) + 1,
        (previous[column - 1] ?? Infinity) + (typed[row - 1] === word[column - 1] ? 0 : 1),
        isSwap ? (twoBack[column - 2] ?? Infinity) + 1 : Infinity,
      );
    }
    [twoBack, previous] = [previous, current];
  }
  return { whole: previous[word.length] ?? 0, beginning: Math.min(...previous) };
}
