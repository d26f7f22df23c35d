import {z} from 'zod';
import type {EditedCombo} from '../../api/menuEditorWrites';
import {i18n} from '../../i18n/i18n';
import type {ProductSize} from './editorMenu';
import {buildNameSchema, priceSchema} from './fieldSchemas';

export const MAX_COMBO_LINE_COUNT = 20;

const lineSchema = z.object({sizeId: z.string(), quantity: z.number()});

export type ComboLineValues = z.infer<typeof lineSchema>;

export const comboSchema = z.object({
  name: buildNameSchema(120),
  price_kurus: priceSchema,
  serving_count: z.number(),
  lines: z
    .array(lineSchema)
    .refine(
      lines => lines.reduce((count, line) => count + line.quantity, 0) >= 2,
      {
        error: () => i18n.t('menuEditor:combo.contentsRequired'),
      },
    ),
});

export function buildComboValues(
  combo?: EditedCombo,
): z.input<typeof comboSchema> {
  return {
    name: combo?.name ?? '',
    price_kurus: combo?.price_kurus ?? null,
    serving_count: combo?.serving_count ?? 1,
    lines: (combo?.lines ?? []).flatMap(({size_id: sizeId, quantity}) =>
      sizeId ? {sizeId, quantity} : [],
    ),
  };
}

/** Pairs each line with its product. A line whose size was deleted is left out. */
export function resolveLines(
  lines: readonly ComboLineValues[],
  products: readonly ProductSize[],
): (ProductSize & {quantity: number})[] {
  return lines.flatMap(({sizeId, quantity}) => {
    const product = products.find(({size}) => size.id === sizeId);
    return product ? {...product, quantity} : [];
  });
}

/** Sets the quantity of `sizeId`, adding or removing its line as needed. */
export function setLineQuantity(
  lines: readonly ComboLineValues[],
  sizeId: string,
  quantity: number,
): ComboLineValues[] {
  const updatedLines = lines.some(line => line.sizeId === sizeId)
    ? lines.map(line => (line.sizeId === sizeId ? {sizeId, quantity} : line))
    : [...lines, {sizeId, quantity}];
  return updatedLines.filter(line => line.quantity > 0);
}
