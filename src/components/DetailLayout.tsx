import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePlatform} from '../platform/PlatformContext';
import {applyOpacity} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {useIsLayoutCompact} from '../theme/useIsLayoutCompact';
import type {Visual} from '../theme/visuals';
import {ActionBar} from './ActionBar';
import {BackButton} from './BackButton';
import {Photo, type PhotoSource} from './Photo';
import {Text} from './Text';
import {useRefreshControl} from './useRefreshControl';

const MAX_BANNER_HEIGHT = 260;
const MAX_BANNER_SCREEN_FRACTION = 1 / 3;
const FADE_HEIGHT = 130;
/** Evenly spaced stops of an ease-in-out curve, which hides the fade's edges. */
const FADE_OPACITIES = [0, 0.06, 0.22, 0.47, 0.73, 0.92, 1, 1];
/** Keeps the status bar legible over any photo. */
const STATUS_BAR_OPACITIES = [0.55, 0.4, 0.14, 0];
/** The scroll distance over which the top bar becomes opaque. */
const TOP_BAR_FADE_DISTANCE = 60;
/** Keeps a title within two lines beside the buttons. */
const MAX_TOP_BAR_FONT_SCALE = 1.4;

interface DetailLayoutProps {
  title: string;
  overline?: string;
  /** Beside the title, or below `summary` on a narrow screen or at a large font scale. */
  titleAction?: ReactNode;
  /** Directly below the title, such as the rating and opening status. */
  summary?: ReactNode;
  image?: PhotoSource | null;
  visual?: Visual;
  /** Fills the banner in place of `image`, such as a gallery. */
  banner?: ReactNode;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Fixed in an action bar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** A detail screen: a banner that fades into the background, floating buttons and an action bar. */
export function DetailLayout({
  title,
  overline,
  titleAction,
  summary,
  image,
  visual,
  banner,
  actions,
  footer,
  onRefresh,
  children,
}: DetailLayoutProps) {
  const styles = useStyles();
  const {colors, spacing} = useTheme();
  const {Gradient} = usePlatform();
  const insets = useSafeAreaInsets();
  const isCompact = useIsLayoutCompact();
  const refreshControl = useRefreshControl(onRefresh);
  const bannerHeight = Math.min(
    MAX_BANNER_HEIGHT,
    Math.round(useWindowDimensions().height * MAX_BANNER_SCREEN_FRACTION),
  );
  const fadeStartOffset = bannerHeight - FADE_HEIGHT;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const topBarStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [fadeStartOffset, fadeStartOffset + TOP_BAR_FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  function buildFadeColors(opacities: number[]): string[] {
    return opacities.map(opacity => applyOpacity(colors.background, opacity));
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.topBar, {paddingTop: insets.top + spacing.sm}]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.topBarGround, topBarStyle]}
        />
        <BackButton />
        <Animated.View aria-hidden style={[styles.topBarTitle, topBarStyle]}>
          <Text
            variant={isCompact ? 'label' : 'cardTitle'}
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TOP_BAR_FONT_SCALE}>
            {title}
          </Text>
        </Animated.View>
        {actions}
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingBottom: (footer ? 0 : insets.bottom) + spacing.xl,
        }}>
        <View style={{height: bannerHeight + insets.top}}>
          {banner ?? (
            <Photo
              image={image}
              visual={visual}
              resolution="large"
              style={styles.photo}
            />
          )}
          <Gradient
            colors={buildFadeColors(STATUS_BAR_OPACITIES)}
            style={[styles.statusBarScrim, {height: insets.top + spacing.xl}]}
          />
          <Gradient
            colors={buildFadeColors(FADE_OPACITIES)}
            style={styles.fade}
          />
        </View>
        <View style={styles.content}>
          <View style={styles.heading}>
            {Boolean(overline) && <Text variant="overline">{overline}</Text>}
            <View style={styles.titleRow}>
              <Text role="heading" variant="detailTitle" style={styles.title}>
                {title}
              </Text>
              {!isCompact && titleAction}
            </View>
            {summary}
          </View>
          {isCompact && titleAction}
          {children}
        </View>
      </Animated.ScrollView>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  topBarGround: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  topBarTitle: {flex: 1, paddingLeft: spacing.xs},
  photo: {flex: 1},
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  content: {
    gap: spacing.lg,
    marginTop: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  heading: {gap: 2},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: {flexGrow: 1, flexShrink: 1},
}));
