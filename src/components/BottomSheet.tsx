import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type HostInstance, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {Backdrop} from './Backdrop';
import {IconButton} from './IconButton';
import {ModalWindow} from './ModalWindow';
import {SlideIn} from './SlideIn';
import {Text} from './Text';
import {SheetToastOutlet} from './Toast';

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Scrolls when it overflows. Mounted only while the sheet is visible. */
  children: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  subtitle,
  children,
  footer,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<HostInstance>(null);
  // A modal would cover a screen that a link or an expired session opens above this one.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) {
    return null;
  }

  return (
    <ModalWindow title={title} titleRef={titleRef} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: insets.top + spacing.xl}]}>
        <Backdrop onPress={onClose} />
        <SlideIn
          distance={240}
          style={[
            styles.sheet,
            {paddingBottom: Math.max(insets.bottom, spacing.lg)},
          ]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text ref={titleRef} role="heading" variant="section">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlideIn>
      </KeyboardAvoidingView>
      <SheetToastOutlet />
    </ModalWindow>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: {flex: 1, alignSelf: 'center'},
  scroller: {flexGrow: 0},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
}));
