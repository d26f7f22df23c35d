import type {Language} from './language';

const separators = {
  tr: {decimal: ',', thousands: '.'},
  en: {decimal: '.', thousands: ','},
};

/** Formats `value` with exactly `fractionDigits` decimals: `1.284,5` or `1,284.5`. */
export function formatNumber(
  value: number,
  language: Language,
  fractionDigits = 0,
): string {
  const {decimal, thousands} = separators[language];
  const digits = Math.abs(value).toFixed(fractionDigits);
  const [whole = '', fraction] = digits.split('.');
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, thousands);
  return sign + groupedWhole + (fraction ? decimal + fraction : '');
}

/** Formats `percent` (18 for 18%) as `%18` in Turkish and `18%` in English. */
export function formatPercent(
  percent: number,
  language: Language,
  {isSigned = false} = {},
): string {
  const rounded = Math.round(percent);
  const digits = formatNumber(Math.abs(rounded), language);
  const positiveSign = isSigned && rounded > 0 ? '+' : '';
  const sign = rounded < 0 ? '−' : positiveSign;
  return sign + (language === 'tr' ? `%${digits}` : `${digits}%`);
}

/** Parses `1250`, `1.250` or `-5`, or returns null if `text` is not an integer. */
export function parseInteger(text: string): number | null {
  const trimmedText = text.trim();
  return /^[-+]?(\d{1,9}|[1-9]\d{0,2}([.,]\d{3}){1,2})$/.test(trimmedText)
    ? Number(trimmedText.replace(/[.,]/g, ''))
    : null;
}
