import {useTranslation} from 'react-i18next';
import {AllergenExclusionPicker} from './AllergenExclusionPicker';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Text} from './Text';

interface AllergenExclusionSheetProps {
  isVisible: boolean;
  /** Says what the exclusions do on this screen. */
  explanation: string;
  onClose: () => void;
}

export function AllergenExclusionSheet({
  isVisible,
  explanation,
  onClose,
}: AllergenExclusionSheetProps) {
  const {t} = useTranslation(['allergens', 'common']);
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('exclusions.title')}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      <Text color="textSecondary">{explanation}</Text>
      <AllergenExclusionPicker />
    </BottomSheet>
  );
}
