// Renders each SVG in apps/mobile/assets/svg to a PNG of the same name, since `expo prebuild` needs PNG files.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');
const SVG_DIRECTORY = path.join(ASSET_DIRECTORY, 'svg');

for (const fileName of await readdir(SVG_DIRECTORY)) {
  const svg = await readFile(path.join(SVG_DIRECTORY, fileName));
  const outputPath = path.join(ASSET_DIRECTORY, `${path.parse(fileName).name}.png`);
  await writeFile(outputPath, new Resvg(svg).render().asPng());
  console.log(path.relative('.', outputPath));
}
