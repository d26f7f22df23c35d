import {z} from 'zod';
import {i18n} from './i18n';
import {translateIssue} from './translateIssue';

beforeEach(() => i18n.changeLanguage('tr'));

test.each([
  ['blank text', z.string().trim().min(1), '  ', 'Bu alanı doldur.'],
  ['a missing number', z.number(), null, 'Bu alanı doldur.'],
  [
    'long text',
    z.string().max(1000),
    'a'.repeat(1001),
    'En fazla 1.000 karakter yazabilirsin.',
  ],
  ['a small number', z.number().min(3), 2, 'En az 3 olmalı.'],
  ['an empty selection', z.array(z.string()).min(1), [], 'En az 1 tane seç.'],
  ['a missing choice', z.enum(['cafe']), undefined, 'Bir seçim yap.'],
  [
    'an invalid email address',
    z.email(),
    'deniz@',
    'Geçerli bir e\u2011posta adresi yaz.',
  ],
])('describes %s', (_name, schema, input, expected) => {
  const result = schema.safeParse(input, {error: translateIssue});

  expect(result.error?.issues[0].message).toBe(expected);
});
