// Cuts the app's typefaces down for the web, where every visitor downloads them. Run: npx tsx scripts/fonts.ts
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts';
const FOLDER = 'apps/mobile/assets/fonts';

const weights = {
  Inter: ['400Regular', '600SemiBold'],
  Literata: ['400Regular', '400Regular_Italic', '600SemiBold'],
};

/** Europe's Latin alphabets, Cyrillic, and the punctuation of prose and prices. Others fall back to a system font. */
const KEPT =
  /[ -~\u00a0-\u017f\u0400-\u045f\u0490\u0491\u2010-\u2015\u2018-\u201e\u2022\u2026\u202f\u20ac\u2116\u2212]/;
const characters = Array.from({ length: 0x2300 }, (_, code) => String.fromCharCode(code)).filter((one) =>
  KEPT.test(one),
);

const options = {
  targetFormat: 'woff2',
  keepFeatures: ['kern', 'liga', 'calt', 'ccmp'],
  noHinting: true,
} as const;

for (const [family, faces] of Object.entries(weights)) {
  const source = `${SOURCE}/${family.toLowerCase()}`;
  copyFileSync(`${source}/LICENSE_FONT`, `${FOLDER}/${family}-LICENSE.txt`);
  for (const face of faces) {
    const whole = readFileSync(`${source}/${face}/${family}_${face}.ttf`);
    writeFileSync(`${FOLDER}/${family}_${face}.woff2`, await subsetFont(whole, characters.join(''), options));
  }
}
