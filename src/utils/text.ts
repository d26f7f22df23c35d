import type {Language} from './language';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const ALPHABET = 'abcçdefgğhıijklmnoöpqrsştuüvwxyz';
const FIRST_LETTER_RANK = 0x100;

/** In Turkish, `i` becomes `İ` and `ı` becomes `I`. */
export function convertToUpperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

/** Proper names keep Turkish casing in every language: `Eskişehir` becomes `ESKİŞEHİR`. */
export function convertNameToUpperCase(name: string): string {
  return convertToUpperCase(name, 'tr');
}

/** Joins a translated `label` and a proper `name`, which can be empty, for an overline. */
export function formatOverline(label: string, name: string): string {
  return name ? `${label} · ${convertNameToUpperCase(name)}` : label;
}

/** Joins the non-empty `details` into one line of facts. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}

export function convertToTurkishLowerCase(text: string): string {
  return text.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();
}

/** Removes case and diacritics for matching: `Işık` becomes `isik`. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

function splitFoldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** True when each word of `query`, in any order, starts a word of `text`. */
export function matchesQuery(text: string, query: string): boolean {
  const words = splitFoldedWords(text);
  return splitFoldedWords(query).every(prefix =>
    words.some(word => word.startsWith(prefix)),
  );
}

function getSortKey(text: string): string {
  return Array.from(convertToTurkishLowerCase(text.normalize()), character => {
    const letter = ALPHABET.includes(character)
      ? character
      : foldText(character);
    const index = ALPHABET.indexOf(letter);
    return index < 0 ? letter : String.fromCharCode(FIRST_LETTER_RANK + index);
  }).join('');
}

/** A comparator for the order of the Turkish alphabet, ignoring case. */
export function compareTurkish(first: string, second: string): number {
  const firstKey = getSortKey(first);
  const secondKey = getSortKey(second);
  if (firstKey === secondKey) {
    return 0;
  }
  return firstKey < secondKey ? -1 : 1;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  const initials = letters.filter(
    (_, index) => index === 0 || index === letters.length - 1,
  );
  return convertNameToUpperCase(initials.join(''));
}

/** Adds a zero-width space before each `.` and `@`, so that a long address wraps there. For display only. */
export function formatWrappableEmail(email: string): string {
  return email.replace(/[.@]/g, '\u200b$&');
}

/** Replaces each space with a no-break space, so that `text` stays on one line. */
export function formatNonBreaking(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
