import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { buildSync } from 'esbuild';

import { type Assets, FONT_SUBSETS, HYPHENATED_LANGUAGES } from './src/view/assets';

const require = createRequire(import.meta.url);
const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function bundleScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [here('src/page/main.ts')],
    bundle: true,
    minify: true,
    // The sniffer wants only the names of encodings, and this leaves out 170 KB of their tables.
    alias: { '@exodus/bytes/encoding.js': '@exodus/bytes/encoding-browser.js' },
    write: false,
    target: ['safari16.4', 'chrome111'],
  });
  return outputFiles.map((file) => file.text).join('');
}

function literataFaces(): Assets['fonts'] {
  const ranges = require('@fontsource/literata/unicode.json') as Record<string, string>;
  const cuts = [
    { weight: '400', style: 'normal' },
    { weight: '400', style: 'italic' },
    { weight: '700', style: 'normal' },
  ];
  return FONT_SUBSETS.flatMap((subset) =>
    cuts.map(({ weight, style }) => {
      const file = require.resolve(`@fontsource/literata/files/literata-${subset}-${weight}-${style}.woff2`);
      return { base64: readFileSync(file, 'base64'), weight, style, unicodeRange: ranges[subset] ?? '' };
    }),
  );
}

/** Data rides in inert blocks, so the page parses only what the open book needs. */
function dataBlock(name: keyof Assets, value: unknown): string {
  return `<script type="application/json" id="${name}">${JSON.stringify(value)}</script>`;
}

const script = bundleScript();

// A book's frame inherits this policy. It is what stops the book's scripts and network requests.
const policy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'font-src blob: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = [
  '<!doctype html><html><head><meta charset="utf-8">',
  `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
  '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
  `<style>${readFileSync(here('src/page/page.css'), 'utf8')}</style></head><body>`,
  dataBlock('fonts', literataFaces()),
  ...HYPHENATED_LANGUAGES.map((language) => dataBlock(language, require(`hyphen/patterns/${language}.js`))),
  `<script>${script}</script></body></html>`,
].join('');

// Renamed into place, since a bundler and a test run may build at the same time.
const draft = here(`generated/${process.pid}.tmp`);
mkdirSync(here('generated'), { recursive: true });
writeFileSync(draft, `export const readerHtml = ${JSON.stringify(html)};\n`);
renameSync(draft, here('generated/html.js'));
