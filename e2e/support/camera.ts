import { renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import sharp from 'sharp';

import { launchOptions } from './browser';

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
      // At its own size, since resampling blurs narrow bars. The format needs even sides.
      const source = await sharp(picture).metadata();
      const [width, height] = [source.width - (source.width % 2), source.height - (source.height % 2)];
      const brightness = await sharp(picture)
        .extract({ left: 0, top: 0, width, height })
        .flatten({ background: 'white' })
        .greyscale()
        .raw()
        .toBuffer();
      const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
      const colour = Buffer.alloc((width * height) / 2, NO_COLOUR);
      writeFileSync(`${file}.new`, Buffer.concat([header, brightness, colour]));
      renameSync(`${file}.new`, file);
    },
  };
}
