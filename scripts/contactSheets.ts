import path from 'node:path';

import sharp from 'sharp';

import {PROJECT_ROOT} from './paths';

const SCREENS_PER_SHEET = 5;
const SCREEN_SIZE = {width: 390, height: 844};
const GAP = 16;
const LABEL_HEIGHT = 36;
const BACKGROUND = '#7D8494';

async function renderCell(screenshotPath: string, index: number) {
  const left = GAP + index * (SCREEN_SIZE.width + GAP);
  const label = sharp({
    text: {
      text: path.basename(screenshotPath, '.png').replace(/[<&]/g, ' '),
      font: 'Inter Bold 15',
      fontfile: path.join(PROJECT_ROOT, 'assets/fonts/Inter-Bold.ttf'),
      width: SCREEN_SIZE.width,
      rgba: true,
    },
  });
  const screen = sharp(screenshotPath).resize({...SCREEN_SIZE, fit: 'inside'});
  return [
    {input: await label.png().toBuffer(), left, top: 10},
    {input: await screen.toBuffer(), left, top: LABEL_HEIGHT},
  ];
}

/** Lays the screenshots side by side with their names. Returns the sheets' paths. */
export async function writeContactSheets(
  screenshotPaths: string[],
  outputPrefix: string,
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (
    let start = 0;
    start < screenshotPaths.length;
    start += SCREENS_PER_SHEET
  ) {
    const cells = await Promise.all(
      screenshotPaths.slice(start, start + SCREENS_PER_SHEET).map(renderCell),
    );
    const sheetPath = `${outputPrefix}-${sheetPaths.length + 1}.png`;
    await sharp({
      create: {
        width: GAP + cells.length * (SCREEN_SIZE.width + GAP),
        height: LABEL_HEIGHT + SCREEN_SIZE.height + GAP,
        channels: 3,
        background: BACKGROUND,
      },
    })
      .composite(cells.flat())
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
