import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';

interface BackButtonProps {
  variant?: 'surface' | 'floating';
  /** Default: goes back in the navigation stack. */
  onPress?: () => void;
}

export function BackButton({variant, onPress}: BackButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('actions.back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
