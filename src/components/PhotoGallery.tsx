import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../api/client';
import {createStyles} from '../theme/createStyles';
import type {Visual} from '../theme/visuals';
import {Badge} from './Badge';
import {Photo} from './Photo';
import {PhotoPager} from './PhotoPager';
import {PhotoViewer} from './PhotoViewer';
import {Pressable} from './Pressable';

interface PhotoGalleryProps {
  title: string;
  photos: readonly Schemas['Image'][];
  /** Drawn when there is no photo. */
  visual: Visual;
}

/** The swipeable `banner` of a `DetailLayout`. A tap opens the full-screen viewer. */
export function PhotoGallery({title, photos, visual}: PhotoGalleryProps) {
  const {t} = useTranslation('gallery');
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const count = photos.length;
  // A refetch can shorten `photos`.
  const index = Math.min(selectedIndex, count - 1);

  if (count === 0) {
    return <Photo visual={visual} style={styles.fill} />;
  }
  return (
    <>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setSelectedIndex}
        renderPhoto={(photo, photoIndex) => (
          <Pressable
            aria-label={t('open', {position: photoIndex + 1, count})}
            onPress={() => setIsViewerOpen(true)}
            style={styles.fill}>
            <Photo
              image={photo}
              visual={visual}
              resolution="large"
              style={styles.fill}
            />
          </Pressable>
        )}
      />
      {count > 1 && (
        <Badge
          tone="image"
          icon="image-multiple-outline"
          label={`${index + 1} / ${count}`}
          style={styles.counter}
        />
      )}
      {isViewerOpen && (
        <PhotoViewer
          title={title}
          photos={photos}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  fill: {flex: 1},
  // Above the banner's fade.
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.xxl,
    zIndex: 1,
    pointerEvents: 'none',
  },
}));
