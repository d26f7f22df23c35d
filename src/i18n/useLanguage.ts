import {useTranslation} from 'react-i18next';
import type {Language} from '../utils/language';
import {getLanguage, i18n} from './i18n';

/** Returns the app's language and re-renders the caller when it changes. */
export function useLanguage(): Language {
  useTranslation('common', {i18n});
  return getLanguage();
}
