import {useTranslation} from 'react-i18next';
import type {Target} from '../../../api/targets';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {TargetRow} from '../../../components/TargetRow';
import {useToast} from '../../../components/Toast';

interface SavedRowProps {
  title: string;
  /** Null once it is no longer available. */
  target: Target | null;
  removeIcon: IconName;
  removeLabel: string;
  removedMessage: string;
  /** Queues the removal, or the restoration for an undo. */
  onChange: (isSaved: boolean) => Promise<void>;
}

/** A favourite or a followed venue, with removal and undo. */
export function SavedRow({
  title,
  target,
  removeIcon,
  removeLabel,
  removedMessage,
  onChange,
}: SavedRowProps) {
  const {t} = useTranslation(['favourites', 'common']);
  const showToast = useToast();

  async function removeEntry() {
    await onChange(false);
    const undoAction = {
      label: t('common:actions.undo'),
      onPress: () => onChange(true),
    };
    // The server would refuse to restore an unavailable target.
    showToast({
      message: removedMessage,
      action: target ? undoAction : undefined,
    });
  }

  const removeButton = (
    <IconButton
      icon={target ? removeIcon : 'close'}
      label={removeLabel}
      variant="plain"
      color={target ? 'warning' : undefined}
      onPress={removeEntry}
    />
  );

  return target ? (
    <TargetRow target={target} action={removeButton} />
  ) : (
    <Card padding="none">
      <ListRow
        icon="eye-off-outline"
        tone="neutral"
        title={title}
        subtitle={t('unavailable')}
        action={removeButton}
      />
    </Card>
  );
}
