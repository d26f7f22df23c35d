import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import type {CorrectionParams} from '../../../components/form/useFormWrite';
import {
  discardWrite,
  resendWrite,
} from '../../../services/writeQueue/writeQueue';
import type {QueuedWrite} from '../../../store/writeQueueSlice';
import {createStyles} from '../../../theme/createStyles';
import {type FormRoute, getFormRoute} from '../formRoutes';
import type {DisplayStatus} from './WriteStatusBadge';

interface WriteActionsProps {
  write: QueuedWrite;
  status: DisplayStatus;
  onEditValue?: () => void;
}

export function WriteActions({write, status, onEditValue}: WriteActionsProps) {
  const {t} = useTranslation('pendingWrites');
  const styles = useStyles();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const formRoute = getFormRoute(write);
  const editWrite = formRoute ? () => openForm(formRoute) : onEditValue;
  const buttonStyle = write.status === 'failed' ? styles.fill : undefined;

  function openForm([name, params]: FormRoute) {
    const correction: CorrectionParams = {failedWriteId: write.id};
    navigation.dispatch(StackActions.push(name, {...params, ...correction}));
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage', {description: write.description}),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardWrite(write);
    }
  }

  async function confirmOverwrite() {
    const isConfirmed = await confirm({
      title: t('overwriteTitle'),
      message: t('overwriteMessage'),
      confirmLabel: t('keepMine'),
    });
    if (isConfirmed) {
      await resendWrite(write);
    }
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        size="small"
        style={buttonStyle}
        icon="trash-can-outline"
        label={t('discard')}
        disabled={status === 'sending' || status === 'uploading'}
        onPress={confirmDiscard}
      />
      {status === 'conflict' && (
        <Button
          size="small"
          style={buttonStyle}
          label={t('keepMine')}
          onPress={confirmOverwrite}
        />
      )}
      {status === 'failed' && editWrite && (
        <Button
          variant="secondary"
          size="small"
          style={buttonStyle}
          icon="pencil-outline"
          label={t('correct')}
          onPress={editWrite}
        />
      )}
      {status === 'failed' && (
        <Button
          size="small"
          style={buttonStyle}
          label={t('resend')}
          onPress={() => resendWrite(write)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  fill: {flexGrow: 1},
}));
