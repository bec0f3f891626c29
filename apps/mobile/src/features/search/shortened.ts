const CHIP_LETTERS = 36;

/** Text that fits on a chip. */
export function shortened(text: string): string {
  const letters = [...text];
  return letters.length > CHIP_LETTERS
    ? `${letters
        .slice(0, CHIP_LETTERS - 1)
        .join('')
        .trimEnd()}…`
    : text;
}
