import {type ReactNode, useState} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {ActionBar} from './ActionBar';
import {ScreenHeader} from './ScreenHeader';
import {useBottomInset} from './useBottomInset';
import {useRefreshControl} from './useRefreshControl';

interface ScreenFrameProps {
  children: ReactNode;
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  /** `large` heads a tab; `compact` has a back button. */
  headerVariant?: 'compact' | 'large';
  actions?: ReactNode;
  onBack?: () => void;
  /** Fixed below the header, without a gutter: a search field, chips or tabs. */
  toolbar?: ReactNode;
  /** Fixed in an action bar that rises with the keyboard. */
  footer?: ReactNode;
  /** `false` leaves scrolling and the gutter to the child, such as a virtualised list. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  /** A new value scrolls the content back to its top. */
  scrollKey?: string | number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's frame: safe areas, header, keyboard-aware content and footer. */
export function Screen({
  children,
  title,
  subtitle,
  headerVariant,
  actions,
  onBack,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  scrollKey,
  contentStyle,
}: ScreenFrameProps) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {title !== undefined && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          variant={headerVariant}
          actions={actions}
          onBack={onBack}
        />
      )}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={scrollKey}
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: contentInset + spacing.xl},
            contentStyle,
          ]}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.fill, {paddingBottom: contentInset}, contentStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{opened: Math.max(bottomInset - spacing.md, 0)}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <ActionBar>{footer}</ActionBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  toolbar: {gap: spacing.sm, paddingBottom: spacing.sm},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
}));
