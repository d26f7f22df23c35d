import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type HostInstance,
  Keyboard,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Backdrop} from './Backdrop';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {ModalWindow} from './ModalWindow';
import {OverlayWindow} from './OverlayWindow';
import {Text} from './Text';

export interface ConfirmOptions {
  title: string;
  /** Names what is lost. */
  message?: string;
  /** Listed below `message`, such as the items of a combo. */
  items?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside <ConfirmProvider>.');
  }
  return confirm;
}

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A dialog that is replaced counts as cancelled.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  title,
  message,
  items = [],
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'alert-outline' : 'help',
  onAnswer,
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const cancelDialog = () => onAnswer(false);
  const titleRef = useRef<HostInstance>(null);
  // iOS cannot present a second modal from the root while a sheet is open.
  const Window = Platform.OS === 'ios' ? OverlayWindow : ModalWindow;

  return (
    <Window title={title} titleRef={titleRef} onClose={cancelDialog}>
      <View style={styles.container}>
        <Backdrop onPress={cancelDialog} />
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.content}>
            <IconTile
              icon={icon}
              tone={isDestructive ? 'warning' : 'accent'}
              size={48}
              isRound
            />
            <Text
              ref={titleRef}
              role="heading"
              variant="section"
              align="center">
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
            {items.length > 0 && (
              <View style={styles.items}>
                {items.map((item, index) => (
                  <Text key={index} variant="label">
                    {item}
                  </Text>
                ))}
              </View>
            )}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={cancelDialog}
          />
        </View>
      </View>
    </Window>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  scroller: {flexGrow: 0},
  content: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md},
  items: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
