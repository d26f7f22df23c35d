import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AllergenExclusionPicker} from '../../../components/AllergenExclusionPicker';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {getExclusionNames} from '../../../i18n/allergenNames';
import {useAppSelector} from '../../../store/hooks';

/** Opens the sheet in which the diner chooses the allergens to mark. */
export function AllergenButton() {
  const {t} = useTranslation(['allergens', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const names = getExclusionNames(
    useAppSelector(state => state.preferences.allergenExclusions),
  );
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="peanut-off-outline"
        label={[t('exclusions.title'), ...names].join(', ')}
        badgeCount={names.length}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={t('exclusions.title')}
        footer={
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        }>
        <Text color="textSecondary">{t('exclusions.explanation')}</Text>
        <AllergenExclusionPicker />
      </BottomSheet>
    </>
  );
}
