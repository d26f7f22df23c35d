import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {i18n} from '../src/i18n/i18n';
import {LANGUAGES} from '../src/utils/language';

const APPS_DIRECTORY = join(__dirname, '../server/apps');

/** The ways in which the server's source spells an error code, with an example of each. */
const CODE_PATTERNS: [exampleCode: string, pattern: RegExp][] = [
  ['last_owner', /ApiError\(\s*\d+,\s*"(\w+)"/g],
  ['missing_price', /TableError\(\s*"(\w+)"/g],
  ['id_conflict', /super\(\)\.__init__\(\s*(?:\d+,\s*)?"(\w+)"/g],
  ['rate_limited', /error_code(?:: str)? ?= ?"(\w+)"/g],
  ['member_code_invalid', /_ERROR = "(\w+)"/g],
  ['server_error', /"code": "(\w+)"/g],
  ['event_too_long', /\bcode="(\w+)"/g],
  ['invalid_phone', /self\.fail\("(\w+)"/g],
];

/** Codes that the server computes, or that Django REST framework supplies. */
const COMPUTED_CODES = [
  'ambiguous_nut',
  'ambiguous_seafood',
  'missing_name_column',
  'missing_price_column',
  'not_authenticated',
  'method_not_allowed',
  'not_acceptable',
  'unsupported_media_type',
];

const CODES_WITHOUT_OWN_TEXT = [
  // Only management commands and the readiness probe report these.
  'ambiguous_sheet',
  'unreadable_file',
  'database_unavailable',
  // The cashier's `Refusal` composes their texts from the error's params.
  'stamp_cooldown',
  'card_full',
  'voucher_already_collected',
  // Field errors that `setFormErrors` shows as `validation.invalid`.
  'invalid',
  'required',
  'duplicate',
];

/** Places are imported by a management command only. */
const EXCLUDED_PATH_PATTERN = /^place_import\/|\/(tests|migrations)\//;

const serverSource = readdirSync(APPS_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
})
  .filter(path => path.endsWith('.py') && !EXCLUDED_PATH_PATTERN.test(path))
  .map(path => readFileSync(join(APPS_DIRECTORY, path), 'utf8'))
  .join('\n');

function findCodes(pattern: RegExp): string[] {
  return [...serverSource.matchAll(pattern)].map(([, code]) => code);
}

test.each(CODE_PATTERNS)('the search finds %s', (exampleCode, pattern) => {
  expect(findCodes(pattern)).toContain(exampleCode);
});

test.each(LANGUAGES)(
  'every error code of the server has a text in %s',
  language => {
    const texts = i18n.getResourceBundle(language, 'errorCodes');
    const codes = new Set([
      ...CODE_PATTERNS.flatMap(([, pattern]) => findCodes(pattern)),
      ...COMPUTED_CODES,
    ]);

    const untranslatedCodes = [...codes].filter(
      code =>
        !texts[code] &&
        !texts[`${code}_other`] &&
        !CODES_WITHOUT_OWN_TEXT.includes(code),
    );

    expect(untranslatedCodes).toEqual([]);
  },
);
