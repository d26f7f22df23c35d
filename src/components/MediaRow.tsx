import type {ReactNode} from 'react';
import {
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {createStyles} from '../theme/createStyles';
import type {Visual} from '../theme/visuals';
import {Card} from './Card';
import {Photo, type PhotoSource} from './Photo';
import {Pressable} from './Pressable';

/** Above this font scale the thumbnail shrinks, which leaves the width to the text. */
const LARGE_FONT_SCALE = 1.3;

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

/** A card with a thumbnail beside its text. */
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
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  return (
    <Card padding="none" style={style}>
      <View style={styles.row}>
        <Pressable
          onPress={onPress}
          style={[
            styles.body,
            Boolean(action) && styles.bodyBeforeAction,
            isTextLarge && styles.largeTextBody,
          ]}>
          <Photo image={image} visual={visual} size={isTextLarge ? 44 : 68} />
          <View style={styles.texts}>{texts}</View>
        </Pressable>
        {action ? <View style={styles.action}>{action}</View> : null}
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
  largeTextBody: {alignItems: 'flex-start'},
  texts: {flex: 1, gap: 3},
  action: {paddingRight: spacing.xs},
  footer: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
}));
