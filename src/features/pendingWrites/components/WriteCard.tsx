import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createFormPhoto} from '../../../api/uploads';
import {Card} from '../../../components/Card';
import {Photo} from '../../../components/Photo';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {ApiError} from '../../../services/ApiError';
import {useApiErrors} from '../../../services/useApiErrors';
import {getConflictingVersion} from '../../../services/writeQueue/writeVersions';
import {useAppSelector} from '../../../store/hooks';
import type {QueuedWrite} from '../../../store/writeQueueSlice';
import {createStyles} from '../../../theme/createStyles';
import {EnteredInput} from './EnteredInput';
import {WriteActions} from './WriteActions';
import {WriteStatusBadge, type DisplayStatus} from './WriteStatusBadge';

interface WriteCardProps {
  write: QueuedWrite;
  isBlocked: boolean;
  /** Given for a write whose one typed value is corrected in a sheet. */
  onEditValue?: () => void;
}

function getNextUpload(write: QueuedWrite) {
  return write.uploads.find(upload => !upload.isUploaded);
}

function getDisplayStatus(
  {write, isBlocked}: WriteCardProps,
  isActive: boolean,
): DisplayStatus {
  if (write.status === 'failed') {
    return getConflictingVersion(write) === undefined ? 'failed' : 'conflict';
  }
  if (isActive) {
    return getNextUpload(write) ? 'uploading' : 'sending';
  }
  return isBlocked ? 'blocked' : 'waiting';
}

export function WriteCard({write, isBlocked, onEditValue}: WriteCardProps) {
  const {t} = useTranslation('pendingWrites');
  const styles = useStyles();
  const {getErrorMessage} = useApiErrors();
  const isActive = useAppSelector(
    state => state.writeQueue.activeWriteId === write.id,
  );
  const uploadProgress = useAppSelector(
    state => state.writeQueue.uploadProgress[getNextUpload(write)?.id ?? ''],
  );
  const status = getDisplayStatus({write, isBlocked}, isActive);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <WriteStatusBadge status={status} />
      </View>
      <Text variant="cardTitle">{write.description}</Text>
      {write.error && (
        <Text color="warning">
          {getErrorMessage(new ApiError(write.error))}
        </Text>
      )}
      {isBlocked && <Text color="textSecondary">{t('blockedHint')}</Text>}
      <EnteredInput body={write.request.body} />
      {write.uploads.length > 0 && (
        <View style={styles.row}>
          {write.uploads.map(({id, file}) => (
            <Photo key={id} image={createFormPhoto(file)} size={56} />
          ))}
        </View>
      )}
      {uploadProgress !== undefined && (
        <ProgressBar
          progress={uploadProgress}
          label={t('statuses.uploading')}
        />
      )}
      <WriteActions write={write} status={status} onEditValue={onEditValue} />
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
