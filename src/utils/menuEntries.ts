export const MAX_PRICE_KURUS = 1_000_000_000;

/** Returns "Latte (Large)", or the item's name alone for an unnamed size. */
export function formatSizeName(itemName: string, sizeLabel: string): string {
  return sizeLabel ? `${itemName} (${sizeLabel})` : itemName;
}

/** Returns "2 × Latte (Large)". Its first two spaces do not break. */
export function formatLine(
  quantity: number,
  itemName: string,
  sizeLabel: string,
): string {
  return `${quantity}\u00a0×\u00a0${formatSizeName(itemName, sizeLabel)}`;
}
