import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

import { createLaunchOptions } from './browser';
import { ROOT_DIRECTORY } from './servers';

// Each Playwright worker is a process with its own browser.
const VIDEO_PATH = path.join(ROOT_DIRECTORY, 'test-results', `camera-${process.pid}.mjpeg`);
const BACKGROUND_RGBA = Buffer.from([150, 142, 132, 255]);
// JPEG encodes blocks of up to 16 pixels a side.
const BLOCK_SIZE = 16;

/** Gives Chromium a camera that films the image passed to setCameraImage. */
export const CAMERA_LAUNCH_OPTIONS = createLaunchOptions([
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
]);

/** Puts a PNG behind Scan's viewfinder. Chromium reads the frame when the camera starts. */
export async function setCameraImage(pngBuffer) {
  const image = PNG.sync.read(pngBuffer);
  const width = Math.ceil((image.width * 1.8) / BLOCK_SIZE) * BLOCK_SIZE;
  const frame = new PNG({ width, height: width * 2 });
  frame.data.fill(BACKGROUND_RGBA);
  const left = Math.floor((frame.width - image.width) / 2);
  const top = Math.floor(frame.height * 0.44 - image.height / 2);
  PNG.bitblt(image, frame, 0, 0, image.width, image.height, left, top);

  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, jpeg.encode(frame, 90).data);
}
