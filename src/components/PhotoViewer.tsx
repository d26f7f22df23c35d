import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Modal, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Schemas} from '../api/client';
import {colorsByScheme} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {IconButton} from './IconButton';
import {PhotoPager} from './PhotoPager';
import {Text} from './Text';

interface PhotoViewerProps {
  title: string;
  photos: readonly Schemas['Image'][];
  initialIndex: number;
  onClose: () => void;
}

/** Shows whole photos on a dark full screen. Mount it to open it. */
export function PhotoViewer({
  title,
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps) {
  const {t} = useTranslation(['gallery', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const count = photos.length;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.screen,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View style={styles.bar}>
          <Text
            variant="cardTitle"
            color="onImage"
            numberOfLines={1}
            style={styles.barText}>
            {title}
          </Text>
          <IconButton
            icon="close"
            variant="floating"
            label={t('common:actions.close')}
            onPress={onClose}
          />
        </View>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setIndex}
          renderPhoto={(photo, photoIndex) => (
            <Image
              source={{uri: photo.large_url}}
              resizeMode="contain"
              alt={t('photo', {position: photoIndex + 1, count})}
              accessibilityIgnoresInvertColors
              style={styles.photo}
            />
          )}
        />
        {count > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-left"
              variant="floating"
              label={t('previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text
              variant="label"
              color="onImage"
              align="center"
              style={styles.barText}>
              {`${index + 1} / ${count}`}
            </Text>
            <IconButton
              icon="chevron-right"
              variant="floating"
              label={t('next')}
              disabled={index === count - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({spacing}) => ({
  screen: {flex: 1, backgroundColor: colorsByScheme.dark.background},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  barText: {flex: 1},
  photo: {width: '100%', height: '100%'},
}));
