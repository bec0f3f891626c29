import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { API_PATH } from '@bookstore/domain/hosting';
import { isListening } from '@bookstore/sandbox/net/listen';
import { packageRoot } from '@bookstore/sandbox/package-root';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { runBookstore, spawnBookstore, startBookstore, untilReady, type Running } from '../support/command';

// Only its owner may enter this folder, which is the hard case when the owner is root.
const scratch = mkdtempSync(join(tmpdir(), 'bookstore-start-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

const data = join(scratch, 'my shop');
const START = ['start', '--empty', '--port', '0'];

async function ready(starting: Promise<Running>): Promise<Running> {
  const shop = await starting;
  onTestFinished(async () => void (await shop.stop()));
  return shop;
}

const start = (folder = data) => ready(startBookstore([...START, '--data', folder]));
const postgresPort = () =>
  Number(readFileSync(join(data, 'postgres', 'postmaster.pid'), 'utf8').split('\n')[3]);
const titles = async ({ url }: Running) =>
  (await (await fetch(`${url}${API_PATH}/search?q=kevade`)).json()).items;

test('npm start takes paths from where the user stands, and leaves nothing running when npm is ended', async () => {
  const shop = await ready(
    untilReady(
      spawn('npm', ['--prefix', packageRoot, 'start', '--', ...START.slice(1), '--data', 'my shop'], {
        cwd: scratch,
      }),
    ),
  );
  const ports = [Number(new URL(shop.url).port), postgresPort()];
  await shop.stop('SIGTERM');
  await expect.poll(() => Promise.all(ports.map(isListening))).toEqual([false, false]);
});

test('a staff command works on a stopped shop, and its data is there at the next start', async () => {
  writeFileSync(join(scratch, 'books.csv'), 'isbn,title,price,stock\n9780000000002,Kevade,12.95,3\n');
  expect(await runBookstore(['import', 'books.csv', '--data', data], { cwd: scratch })).toMatchObject({
    code: 0,
  });

  const shop = await start();
  expect(await titles(shop)).toMatchObject([{ title: 'Kevade' }]);
  const port = postgresPort();
  expect(await shop.stop('SIGINT')).toBe(0);
  expect(await isListening(port)).toBe(false);
});

test('a taken port and a folder in use each get one sentence', async () => {
  const { port } = new URL((await start()).url);
  expect(await runBookstore(['start', '--data', join(scratch, 'other'), '--port', port])).toMatchObject({
    code: 1,
    stderr: `Port ${port} is taken; choose another with --port.\n`,
  });
  expect(await runBookstore([...START, '--data', data])).toMatchObject({
    code: 1,
    stderr: `The data folder ${data} is in use by another bookstore process.\n`,
  });
});

test('a start after kill -9 stops the Postgres that was left, and keeps the data', async () => {
  const killed = await start();
  const leftover = postgresPort();
  await killed.stop('SIGKILL');
  expect(await isListening(leftover)).toBe(true);

  expect(await titles(await start())).toMatchObject([{ title: 'Kevade' }]);
  expect(await isListening(leftover)).toBe(false);
});

test('a first start that was killed while filling the shop is begun again', async () => {
  const folder = join(scratch, 'interrupted');
  const first = await spawnBookstore(['start', '--port', '0', '--data', folder]);
  await new Promise((resolve) => first.stderr.once('data', resolve));
  first.kill('SIGKILL');
  await new Promise((resolve) => first.once('exit', resolve));
  expect(existsSync(join(folder, 'postgres'))).toBe(true);

  const { url } = await start(folder);
  expect((await (await fetch(`${url}${API_PATH}/stores`)).json()).items).not.toEqual([]);
  expect((await (await fetch(`${url}${API_PATH}/sale`)).json()).items).toEqual([]);
});
