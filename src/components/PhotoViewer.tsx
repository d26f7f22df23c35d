import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type HostInstance, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Schemas} from '../api/client';
import {colorsByScheme} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {IconButton} from './IconButton';
import {ModalWindow} from './ModalWindow';
import {PhotoPager} from './PhotoPager';
import {Text} from './Text';
import {ZoomablePhoto} from './ZoomablePhoto';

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
  const [isZoomed, setIsZoomed] = useState(false);
  const titleRef = useRef<HostInstance>(null);
  const isFocused = useIsFocused();
  const count = photos.length;

  function showPhoto(newIndex: number) {
    setIndex(newIndex);
    setIsZoomed(false);
  }

  if (!isFocused) {
    return null;
  }
  return (
    <ModalWindow title={title} titleRef={titleRef} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[
          styles.screen,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View style={styles.bar}>
          <Text
            ref={titleRef}
            role="heading"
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
          onIndexChange={showPhoto}
          isSwipeEnabled={!isZoomed}
          renderPhoto={(photo, photoIndex, pageSize) => (
            <ZoomablePhoto
              uri={photo.large_url}
              label={t('photo', {position: photoIndex + 1, count})}
              frame={pageSize}
              isZoomed={isZoomed && photoIndex === index}
              onZoomChange={setIsZoomed}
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
              onPress={() => showPhoto(index - 1)}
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
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </ModalWindow>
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
}));
