import {useTranslation} from 'react-i18next';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import type {FormPhoto} from '../api/uploads';
import {useAppSelector} from '../store/hooks';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {Badge} from './Badge';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Photo} from './Photo';
import {Pressable} from './Pressable';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

interface PhotoTileProps {
  photo: FormPhoto;
  /** Counted from 1, for the accessible names. */
  position: number;
  resolution: 'small' | 'medium';
  onRemove: () => void;
  onMoveToFront?: () => void;
  /** Labels the photo as its gallery's cover. */
  isCover?: boolean;
  /** Sets the dimensions. */
  style: StyleProp<ViewStyle>;
}

/** A photo in a form, with its controls and its upload progress. */
export function PhotoTile({
  photo,
  position,
  resolution,
  onRemove,
  onMoveToFront,
  isCover = false,
  style,
}: PhotoTileProps) {
  const {t} = useTranslation('app');
  const styles = useStyles();
  const {radii} = useTheme();
  const progress = useAppSelector(
    state => state.writeQueue.uploadProgress[photo.id],
  );
  return (
    <View style={style}>
      <Photo
        image={photo}
        resolution={resolution}
        radius={radii.button}
        style={styles.photo}
      />
      <TileButton
        icon="close"
        label={t('photos.remove', {position})}
        onPress={onRemove}
        style={styles.removeButton}
      />
      {isCover && (
        <Badge
          tone="image"
          icon="star"
          label={t('photos.cover')}
          style={styles.coverBadge}
        />
      )}
      {onMoveToFront && (
        <TileButton
          icon="arrow-collapse-left"
          label={t('photos.moveToFront', {position})}
          onPress={onMoveToFront}
          style={styles.moveButton}
        />
      )}
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          label={t('photos.uploading')}
          style={styles.progress}
        />
      )}
    </View>
  );
}

interface TileButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A full touch target around a small disc, which leaves the photo visible. */
function TileButton({icon, label, onPress, style}: TileButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}>
      <View style={styles.disc}>
        <Icon name={icon} size={16} color="onImage" />
      </View>
    </Pressable>
  );
}

interface AddPhotoTileProps {
  onPress: () => void;
  /** For a tile that stands in for a cover or a story. */
  isLarge?: boolean;
  style: StyleProp<ViewStyle>;
}

export function AddPhotoTile({
  onPress,
  isLarge = false,
  style,
}: AddPhotoTileProps) {
  const {t} = useTranslation('app');
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.add')}
      onPress={onPress}
      style={[styles.addTile, isLarge && styles.largeAddTile, style]}>
      {isLarge ? (
        <IconTile icon="camera-plus-outline" size={64} isRound />
      ) : (
        <Icon name="camera-plus-outline" size={26} color="accent" />
      )}
      <Text
        variant={isLarge ? 'cardTitle' : 'badge'}
        color="accent"
        align="center"
        maxFontSizeMultiplier={1.4}>
        {t('photos.add')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  photo: {flex: 1},
  button: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.imageScrim,
  },
  removeButton: {top: 0, right: 0},
  coverBadge: {position: 'absolute', top: spacing.md, left: spacing.md},
  moveButton: {bottom: 0, left: 0},
  progress: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  largeAddTile: {
    gap: spacing.md,
    borderColor: colors.accent,
  },
}));
