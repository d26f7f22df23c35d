const TURKISH_NUMBER = /^(?:\+90|0090|90)?0?([2-589]\d{9}|444\d{4})$/;
const FOREIGN_NUMBER = /^(?:\+|00)(?!90)([1-9]\d{7,14})$/;

/** Returns the E.164 form of a typed number, or null. Without a country code it is Turkish. */
export function parsePhoneNumber(text: string): string | null {
  // Contact cards wrap a copied number in invisible direction marks.
  const compactText = text.replace(/[\s()./\u2010-\u2015\u202a-\u202e-]/g, '');
  const nationalNumber = TURKISH_NUMBER.exec(compactText)?.[1];
  if (nationalNumber) {
    return `+90${nationalNumber}`;
  }
  const foreignNumber = FOREIGN_NUMBER.exec(compactText)?.[1];
  return foreignNumber ? `+${foreignNumber}` : null;
}

/** Writes a Turkish E.164 number as `0532 123 45 67`. Others are unchanged. */
export function formatPhoneNumber(e164Number: string): string {
  return e164Number
    .replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4')
    .replace(/^\+90(444)(\d{4})$/, '$1 $2');
}
