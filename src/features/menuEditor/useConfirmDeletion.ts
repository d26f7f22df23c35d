import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmDialog';

interface Deletion {
  title: string;
  message?: string;
  confirmLabel: string;
  affectedComboNames: readonly string[];
}

/** Returns a confirmation that also lists the combos that the deletion makes unavailable. */
export function useConfirmDeletion(): (deletion: Deletion) => Promise<boolean> {
  const {t} = useTranslation('menuEditor');
  const confirm = useConfirm();
  return ({title, message, confirmLabel, affectedComboNames}) =>
    confirm({
      title,
      message: [message, affectedComboNames.length > 0 && t('affectedCombos')]
        .filter(Boolean)
        .join(' '),
      items: affectedComboNames,
      confirmLabel,
      isDestructive: true,
    });
}
