export const MAX_PRICE_KURUS = 1_000_000_000;

/** Returns "Latte (Large)", or the item's name alone for an unnamed size. */
export function formatSizeName(itemName: string, sizeLabel: string): string {
  return sizeLabel ? `${itemName} (${sizeLabel})` : itemName;
}

/** Returns "2 × Latte (Large)". */
export function formatLine(
  quantity: number,
  itemName: string,
  sizeLabel: string,
): string {
  return `${quantity} × ${formatSizeName(itemName, sizeLabel)}`;
}
