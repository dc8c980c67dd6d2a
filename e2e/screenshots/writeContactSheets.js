import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

import { OUTPUT_DIRECTORY, VARIANTS } from './variants';

const GAP_WIDTH = 24;

function joinImages(images) {
  const sheet = new PNG({
    width: images.reduce((sum, image) => sum + image.width + GAP_WIDTH, -GAP_WIDTH),
    height: Math.max(...images.map((image) => image.height)),
  });
  let x = 0;
  for (const image of images) {
    PNG.bitblt(image, sheet, 0, 0, image.width, image.height, x, 0);
    x += image.width + GAP_WIDTH;
  }
  return PNG.sync.write(sheet, { filterType: 1 });
}

function getModificationTime(filePath) {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

/** Writes <scene>.png, with the variants side by side, for each scene that has a new capture. */
export default function writeContactSheets() {
  if (!existsSync(OUTPUT_DIRECTORY)) return;

  const sceneNames = new Set(readdirSync(OUTPUT_DIRECTORY).map((name) => name.split('.')[0]));
  for (const sceneName of sceneNames) {
    const basePath = path.join(OUTPUT_DIRECTORY, sceneName);
    const capturePaths = VARIANTS.map(({ name }) => `${basePath}.${name}.png`).filter(existsSync);
    const sheetTime = getModificationTime(`${basePath}.png`);
    if (capturePaths.some((capturePath) => getModificationTime(capturePath) > sheetTime)) {
      const images = capturePaths.map((capturePath) => PNG.sync.read(readFileSync(capturePath)));
      writeFileSync(`${basePath}.png`, joinImages(images));
    }
  }
}
