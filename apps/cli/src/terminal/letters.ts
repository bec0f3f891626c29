/** Long texts read badly in a table. Indenting them keeps a customer's line from passing for a heading. */
export function letters(entries: { heading: (string | null)[]; text: string }[]): string {
  const letter = ({ heading, text }: (typeof entries)[number]): string =>
    `${heading.filter(Boolean).join(' · ').replace(/\s+/g, ' ')}\n${text.replace(/^/gm, '    ')}`;
  return entries.map(letter).join('\n\n') || 'None.';
}
