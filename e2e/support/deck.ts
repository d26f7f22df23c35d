import type {Page} from '@playwright/test';

/** Drags the top card of Home's deck sideways by `distance` points, without releasing it. */
export async function dragCard(page: Page, distance: number): Promise<void> {
  const card = page.getByTestId('deck-card');
  await card.hover();
  const box = await card.boundingBox();
  if (!box) {
    throw new Error('The deck card has no bounding box.');
  }
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.down();
  await page.mouse.move(x + distance, y, {steps: 10});
}
