// Hermes lacks Intl.PluralRules, which i18next reads when it initialises.
import 'intl-pluralrules';
import {createInstance, type ResourceLanguage} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {type Language, LANGUAGES} from '../utils/language';
import * as namespaces from './resources';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {[Name in keyof Namespaces]: Namespaces[Name]['en']} & {
      errorCodes: Record<string, string>;
    };
  }
}

/** Adds `errorCodes`, the union of every namespace's `errors` group. */
function buildResources(language: Language): ResourceLanguage {
  const errorCodes: Record<string, string> = {};
  const resources: ResourceLanguage = {errorCodes};
  for (const [name, translations] of Object.entries(namespaces)) {
    const messages = translations[language];
    resources[name] = messages;
    if ('errors' in messages) {
      Object.assign(errorCodes, messages.errors);
    }
  }
  return resources;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {tr: buildResources('tr'), en: buildResources('en')},
  lng: 'tr',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: {escapeValue: false},
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'tr';
}

/** Returns the message for a server error `code`, or undefined if it has none. */
export function translateErrorCode(
  code: string,
  params: Record<string, unknown> = {},
): string | undefined {
  const count = typeof params.count === 'number' ? params.count : undefined;
  const message = i18n.t(code, {
    ns: 'errorCodes',
    count,
    replace: params,
    defaultValue: '',
  });
  return message || undefined;
}
