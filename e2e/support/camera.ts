import { renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import sharp from 'sharp';

import { launchOptions } from './browser';

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOUR = 128;

export interface FakeCamera {
  launchOptions: LaunchOptions;
  file: string;
  /** Puts a picture in front of the camera. Chromium reads it when a page next turns the camera on. */
  show: (picture: string | Buffer) => Promise<void>;
}

export function fakeCamera(): FakeCamera {
  const file = join(tmpdir(), `bookstore-camera-${process.pid}.y4m`);
  return {
    file,
    launchOptions: launchOptions(
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ),
    async show(picture) {
      const brightness = await sharp(picture)
        .flatten({ background: 'white' })
        .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
        .greyscale()
        .raw()
        .toBuffer();
      const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
      writeFileSync(
        `${file}.new`,
        Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]),
      );
      renameSync(`${file}.new`, file);
    },
  };
}
