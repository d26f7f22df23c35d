import {type Allergen, NUTS} from '../utils/allergens';
import {i18n} from './i18n';

/** Names `exclusions`, with peanuts and tree nuts together as "nuts". */
export function getExclusionNames(exclusions: readonly Allergen[]): string[] {
  const hasAllNuts = NUTS.every(allergen => exclusions.includes(allergen));
  const names = exclusions
    .filter(allergen => !(hasAllNuts && NUTS.includes(allergen)))
    .map(allergen => i18n.t(`allergens:names.${allergen}`));
  return hasAllNuts ? [i18n.t('allergens:nuts'), ...names] : names;
}

/** Turkish messages start with `name`; English ones have `lowerCaseName` in mid-sentence. */
export function buildNameParameters(name: string) {
  return {name, lowerCaseName: name.toLowerCase()};
}
