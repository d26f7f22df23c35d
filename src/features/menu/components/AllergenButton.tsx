import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AllergenExclusionSheet} from '../../../components/AllergenExclusionSheet';
import {IconButton} from '../../../components/IconButton';
import {getExclusionNames} from '../../../i18n/allergenNames';
import {useAppSelector} from '../../../store/hooks';

/** Opens the sheet in which the diner chooses the allergens to mark. */
export function AllergenButton() {
  const {t} = useTranslation('allergens');
  const [isOpen, setIsOpen] = useState(false);
  const names = getExclusionNames(
    useAppSelector(state => state.preferences.allergenExclusions),
  );

  return (
    <>
      <IconButton
        icon="peanut-off-outline"
        label={[t('exclusions.title'), ...names].join(', ')}
        badgeCount={names.length}
        onPress={() => setIsOpen(true)}
      />
      <AllergenExclusionSheet
        isVisible={isOpen}
        explanation={t('exclusions.explanation')}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
