import {z} from 'zod';
import {i18n} from '../../i18n/i18n';
import {MAX_PRICE_KURUS} from '../../utils/menuEntries';

export const MAX_SERVING_COUNT = 50;

const priceError = {error: () => i18n.t('validation.price')};

/** The field holds null while it is blank, which fails validation. */
export const priceSchema = z
  .number(priceError)
  .nullable()
  .pipe(
    z.number(priceError).min(0, priceError).max(MAX_PRICE_KURUS, priceError),
  );

export function buildNameSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}
