import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {useIsLayoutCompact} from '../theme/useIsLayoutCompact';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import type {Visual} from '../theme/visuals';
import {Card} from './Card';
import {Photo, type PhotoSource} from './Photo';
import {Pressable} from './Pressable';

/** The props that every row of a venue, place, event, campaign or guide accepts. */
export interface RowOptions {
  /** Default: opens the detail screen. */
  onPress?: () => void;
  /** A control of its own at the end of the row, such as a favourite button. */
  action?: ReactNode;
  /** Below the row, inside the card. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface MediaRowProps extends RowOptions {
  image: PhotoSource | null;
  visual: Visual;
  texts: ReactNode;
  onPress: () => void;
}

/** A card with a thumbnail beside its text, or above it at a large font scale. */
export function MediaRow({
  image,
  visual,
  texts,
  onPress,
  action,
  children,
  style,
}: MediaRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const photoSize = useIsLayoutCompact() ? 52 : 68;
  return (
    <Card padding="none" style={style}>
      <View style={styles.row}>
        <Pressable
          onPress={onPress}
          style={
            isTextLarge
              ? styles.stackedBody
              : [styles.body, Boolean(action) && styles.bodyBeforeAction]
          }>
          <Photo
            image={image}
            visual={visual}
            size={photoSize}
            style={styles.photo}
          />
          <View style={[styles.texts, !isTextLarge && styles.textsBesidePhoto]}>
            {texts}
          </View>
        </Pressable>
        {action ? (
          <View style={isTextLarge ? styles.cornerAction : styles.action}>
            {action}
          </View>
        ) : null}
      </View>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  bodyBeforeAction: {paddingRight: 0},
  stackedBody: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.md,
  },
  photo: {alignSelf: 'flex-start'},
  texts: {gap: 3},
  textsBesidePhoto: {flex: 1},
  action: {paddingRight: spacing.xs},
  cornerAction: {position: 'absolute', top: spacing.lg, right: spacing.sm},
  footer: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
}));
