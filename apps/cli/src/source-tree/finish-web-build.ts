import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { gzipSync } from 'node:zlib';

import { packageRoot } from '@bookstore/sandbox/package-root';

import { IMMUTABLE_FOLDERS, INLINE_SCRIPTS_FILE } from '../site/site';

const COMPRESSIBLE = /\.(js|css|wasm|json|ttf)$/;
/** As the Reader's page names its script in its own policy. */
const SCRIPT_HASH = /(?<=script-src \\?')sha256-[\w+/=]+/g;

async function earlyScript(): Promise<string> {
  const { build } = await import('esbuild');
  const entryPoints = [join(packageRoot, 'apps', 'mobile', 'before-app.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, minify: true, write: false });
  return outputFiles.map(({ text }) => text).join('');
}

/** Adds to Expo's export what a host needs: the offline worker's list, the policy's hashes and gzipped copies. */
export async function finishWebBuild(folder: string): Promise<void> {
  const at = (path: string): string => join(folder, path);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => `/${path.replaceAll(sep, '/')}`)
    .filter(
      (path) => IMMUTABLE_FOLDERS.some((prefix) => path.startsWith(prefix)) && statSync(at(path)).isFile(),
    );

  const early = await earlyScript();
  const page = readFileSync(at('index.html'), 'utf8').replace(
    '</body>',
    (end) => `<script>${early}</script>${end}`,
  );
  writeFileSync(at('index.html'), page);

  const id = createHash('sha1')
    .update(page + files.join())
    .digest('hex');
  const build = { id, files: ['/', ...files], folders: IMMUTABLE_FOLDERS };
  writeFileSync(at('worker-files.js'), `self.build = ${JSON.stringify(build)};`);

  const scripts = files.filter((path) => path.endsWith('.js')).map((path) => readFileSync(at(path), 'utf8'));
  const hashes = new Set([
    `sha256-${createHash('sha256').update(early).digest('base64')}`,
    ...scripts.flatMap((script) => script.match(SCRIPT_HASH) ?? []),
  ]);
  writeFileSync(at(INLINE_SCRIPTS_FILE), JSON.stringify([...hashes].map((hash) => `'${hash}'`)));

  for (const path of files.filter((file) => COMPRESSIBLE.test(file))) {
    writeFileSync(at(`${path}.gz`), gzipSync(readFileSync(at(path))));
  }
}
