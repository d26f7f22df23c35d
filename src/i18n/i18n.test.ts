import {i18n, translateErrorCode} from './i18n';

jest.mock('./resources', () => {
  const first = {errors: {card_full: 'The card of {{name}} is full.'}};
  const second = {
    errors: {
      cooldown_one: 'Wait {{count}} minute.',
      cooldown_other: 'Wait {{count}} minutes.',
    },
  };
  const resources = {
    first: {en: first, tr: first},
    second: {en: second, tr: second},
  };
  return Object.defineProperty(resources, '__esModule', {value: true});
});

beforeEach(() => i18n.changeLanguage('en'));

describe('translateErrorCode', () => {
  test('interpolates params without escaping them', () => {
    expect(translateErrorCode('card_full', {name: 'Saç & Fön'})).toBe(
      'The card of Saç & Fön is full.',
    );
  });

  test('selects the plural form by the count param', () => {
    expect(translateErrorCode('cooldown', {count: 2})).toBe('Wait 2 minutes.');
  });

  test('returns undefined for an unknown code', () => {
    expect(translateErrorCode('unknown_code')).toBeUndefined();
  });
});
