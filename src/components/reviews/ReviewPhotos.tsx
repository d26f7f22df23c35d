import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Review} from '../../api/reviews';
import {useAppSelector} from '../../store/hooks';
import {createStyles} from '../../theme/createStyles';
import {Photo} from '../Photo';
import {PhotoViewer} from '../PhotoViewer';
import {Pressable} from '../Pressable';
import {ProgressBar} from '../ProgressBar';

const THUMBNAIL_SIZE = 72;

interface ReviewPhotosProps {
  title: string;
  photos: Review['photos'];
}

export function ReviewPhotos({title, photos}: ReviewPhotosProps) {
  const {t} = useTranslation('gallery');
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number>();

  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          aria-label={t('open', {position: index + 1, count: photos.length})}
          onPress={() => setOpenIndex(index)}>
          <Photo image={photo} size={THUMBNAIL_SIZE}>
            <UploadProgress photoId={photo.id} />
          </Photo>
        </Pressable>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          title={title}
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

function UploadProgress({photoId}: {photoId: string}) {
  const {t} = useTranslation('app');
  const styles = useStyles();
  const progress = useAppSelector(
    state => state.writeQueue.uploadProgress[photoId],
  );
  return progress === undefined ? null : (
    <ProgressBar
      progress={progress}
      label={t('photos.uploading')}
      style={styles.progress}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  progress: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
}));
