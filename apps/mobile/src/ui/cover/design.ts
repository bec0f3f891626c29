export interface Palette {
  ground: string;
  ink: string;
  motif: string;
  /** A pale ground to stand such covers on. */
  backdrop: string;
}

const FOREST = { ground: '#2F4A3C', ink: '#F4EBD7', motif: '#A9BF98', backdrop: '#DCE3D9' };

const palettes: Palette[] = [
  FOREST,
  { ground: '#DBA440', ink: '#241C12', motif: '#F6E7C1', backdrop: '#F1E4C6' },
  { ground: '#302A27', ink: '#F4EBD7', motif: '#C8553D', backdrop: '#E4DCD2' },
  { ground: '#8E2A35', ink: '#F9EDE2', motif: '#E9B3A0', backdrop: '#F0DAD3' },
  { ground: '#1F3A4D', ink: '#F4EBD7', motif: '#DBA440', backdrop: '#D5DFE4' },
  { ground: '#C8D6DD', ink: '#1C2B35', motif: '#4F7286', backdrop: '#E9E4D8' },
  { ground: '#E9DAB9', ink: '#2A2118', motif: '#B5532F', backdrop: '#D9DFD3' },
  { ground: '#4A2F4B', ink: '#F6E9E4', motif: '#D99A8B', backdrop: '#E6DAE2' },
  { ground: '#A8482A', ink: '#FDF3E3', motif: '#F0C987', backdrop: '#F2DFCD' },
  { ground: '#1E5559', ink: '#F1EEDC', motif: '#8CC0B2', backdrop: '#D5E4E0' },
  { ground: '#EBC7BB', ink: '#33191B', motif: '#8E2A35', backdrop: '#E3E1D6' },
  { ground: '#B9C2A0', ink: '#1F2618', motif: '#3F5540', backdrop: '#EDE6D3' },
];

export interface Motif {
  /** In a box 100 wide and 150 tall. The upper half is left for the words. */
  path: string;
  strokeWidth?: number;
}

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const repeat = (values: number[], draw: (value: number) => string): string => values.map(draw).join('');

const SUN = { path: disc(68, 118, 38) };

const motifs: Motif[] = [
  SUN,
  { path: 'M2 150L34 96L52 124L68 104L100 150Z' },
  { path: repeat([18, 30, 42], (r) => `M${52 - r} 150a${r} ${r} 0 0 1 ${2 * r} 0`), strokeWidth: 5 },
  {
    path: repeat([104, 116, 128, 140], (y) => `M-4 ${y}q9 -8 18 0t18 0t18 0t18 0t18 0t18 0`),
    strokeWidth: 2.6,
  },
  { path: repeat([0, 1, 2], (i) => `M${12 + i * 28} 150l13 -${[44, 60, 36][i]}l13 ${[44, 60, 36][i]}Z`) },
  { path: 'M30 150V114a23 23 0 0 1 46 0V150Z' },
  { path: repeat([102, 119, 136], (y) => repeat([19, 36, 53, 70, 87], (x) => disc(x, y, 4.2))) },
  {
    path:
      'M66 90a26 26 0 1 0 20 38a21 21 0 0 1 -20 -38Z' +
      disc(24, 104, 2) +
      disc(84, 98, 1.6) +
      disc(18, 130, 1.4),
  },
  { path: 'M0 150V138H22V125H42V112H62V99H82V86H100V150Z' },
  { path: 'M53 146C28 142 20 122 22 104C42 106 53 122 53 146C53 116 62 96 86 90C90 116 78 140 53 146Z' },
  { path: repeat([0, 1, 2, 3], (i) => `M0 ${126 + i * 6}H100v2.4H0Z`) + 'M27 121a26 26 0 0 1 52 0Z' },
];

/** FNV-1a. */
function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  return value >>> 0;
}

/** The same seed always gives the same cover. */
export function designFor(seed: string): { palette: Palette; motif: Motif } {
  const value = hash(seed);
  return {
    palette: palettes[(value >>> 8) % palettes.length] ?? FOREST,
    motif: motifs[value % motifs.length] ?? SUN,
  };
}

const WIDE_LETTERS = /[mwMWжмфшщыюЖМФШЩЫЮ]/g;
const CAPITALS_AND_CYRILLIC = /[A-ZÕÄÖÜŠŽ\u0400-\u04ff]/g;

/** About how wide a word is in bold Literata, in units of the font size. */
function widthOf(word: string): number {
  const count = (letters: RegExp): number => word.match(letters)?.length ?? 0;
  return 0.59 * word.length + 0.34 * count(WIDE_LETTERS) + 0.1 * count(CAPITALS_AND_CYRILLIC);
}

/** The font size, as a share of the line's width, at which no word breaks and a long title still fits. */
export function titleScale(title: string): number {
  const longestWord = Math.max(...title.split(/\s+/).map(widthOf));
  const forFourLines = 2.7 / widthOf(title);
  return Math.max(0.06, Math.min(0.19, 1 / longestWord, Math.max(0.115, forFourLines)));
}
