import type {Language} from './language';
import {formatNumber} from './numbers';

const KURUS_PER_LIRA = 100;
const CURRENCY_AFFIX = /^(?:₺|tl|try)\s*|\s*(?:₺|tl|try)$/gi;
/** Lira, plain or in groups of three, then up to two decimals after another separator. */
const PRICE =
  /^(\d{1,9}|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})?)(?:([.,])(\d{0,2}))?$/;

/**
 * Parses a typed price into kuruş, or returns null if `text` is not a price.
 * Either separator is accepted; three digits after one are thousands.
 */
export function parsePrice(text: string): number | null {
  const match = PRICE.exec(text.trim().replace(CURRENCY_AFFIX, ''));
  if (!match) {
    return null;
  }
  const [, lira = '', thousandsSeparator, decimalSeparator, kurus = ''] = match;
  if (decimalSeparator && decimalSeparator === thousandsSeparator) {
    return null;
  }
  return (
    Number(lira.replace(/\D/g, '')) * KURUS_PER_LIRA +
    Number(kurus.padEnd(2, '0'))
  );
}

/** Formats `kurus` without the currency symbol; whole lira have no decimals. */
export function formatAmount(kurus: number, language: Language): string {
  const fractionDigits = kurus % KURUS_PER_LIRA === 0 ? 0 : 2;
  return formatNumber(kurus / KURUS_PER_LIRA, language, fractionDigits);
}

/** Formats `kurus` as `₺110`, `₺59,97` (Turkish) or `₺59.97` (English). */
export function formatPrice(kurus: number, language: Language): string {
  return `${kurus < 0 ? '−' : ''}₺${formatAmount(Math.abs(kurus), language)}`;
}
