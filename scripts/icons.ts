import { readFileSync } from 'node:fs';

import { brand } from '@bookstore/domain/brand';
import sharp from 'sharp';

const FOLDER = 'apps/mobile/assets';
const mark = readFileSync(`${FOLDER}/mark.svg`, 'utf8');
const { light, dark } = brand.colors;

/** `share` is the mark's width against the picture's. */
const pictures: Record<string, { size: number; share: number; ink: string; ground?: string }> = {
  icon: { size: 1024, share: 0.66, ink: light.background, ground: light.accent },
  // Android's launchers crop to a circle of 61% of the width.
  'adaptive-icon': { size: 1024, share: 0.46, ink: light.background },
  'notification-icon': { size: 96, share: 0.92, ink: '#FFFFFF' },
  'splash-light': { size: 512, share: 1, ink: light.accent },
  'splash-dark': { size: 512, share: 1, ink: dark.accent },
};

for (const [name, { size, share, ink, ground }] of Object.entries(pictures)) {
  const margin = (1 - share) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${ink}">
    <svg x="${margin * size}" y="${margin * size}" width="${share * size}" height="${share * size}">${mark}</svg>
  </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (ground ? picture.flatten({ background: ground }) : picture).png().toFile(`${FOLDER}/${name}.png`);
}
