import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';
import type {Visual} from '../theme/visuals';
import {Card} from './Card';
import {Photo, type PhotoSource} from './Photo';

export interface CardOptions {
  /** Default: opens the detail screen. */
  onPress?: () => void;
  /** Set a width for use in a horizontal strip. */
  style?: StyleProp<ViewStyle>;
}

interface MediaCardProps extends CardOptions {
  image: PhotoSource | null;
  visual: Visual;
  /** Over the photo's top corner. */
  badge?: ReactNode;
  children: ReactNode;
}

/** A card with a photo above its text. */
export function MediaCard({
  image,
  visual,
  badge,
  children,
  ...cardProps
}: MediaCardProps) {
  const styles = useStyles();
  return (
    <Card padding="none" {...cardProps}>
      <Photo image={image} visual={visual} style={styles.cover}>
        <View style={styles.badge}>{badge}</View>
      </Photo>
      <View style={styles.texts}>{children}</View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  cover: {aspectRatio: 16 / 9},
  badge: {padding: spacing.md},
  texts: {flexGrow: 1, gap: 3, padding: spacing.md},
}));
