import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {type ToastOptions, ToastView} from './ToastView';
import {announceMessage} from './useAnnouncement';
import {useIsScreenReaderEnabled} from './useIsScreenReaderEnabled';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** The action is the screen's last element, which takes several gestures to reach. */
const SCREEN_READER_DURATION_WITH_ACTION_MS = 30_000;

type ShowToast = (options: ToastOptions) => void;

interface OutletState {
  toast: ToastOptions | null;
  dismiss: () => void;
  changeSheetCount: (change: number) => void;
}

const ShowToastContext = createContext<ShowToast | null>(null);
const OutletContext = createContext<OutletState | null>(null);

/** Returns a function that shows and announces a toast, replacing the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside <ToastProvider>.');
  }
  return showToast;
}

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [sheetCount, setSheetCount] = useState(0);
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const dismiss = useCallback(() => setToast(null), []);
  const changeSheetCount = useCallback(
    (change: number) => setSheetCount(count => count + change),
    [],
  );
  const outletState = useMemo(
    () => ({toast, dismiss, changeSheetCount}),
    [toast, dismiss, changeSheetCount],
  );

  const actionDurationMs = useIsScreenReaderEnabled()
    ? SCREEN_READER_DURATION_WITH_ACTION_MS
    : DURATION_WITH_ACTION_MS;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const {message, action} = toast;
    announceMessage(action ? `${message}, ${action.label}` : message);
    const timer = setTimeout(dismiss, action ? actionDurationMs : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss, actionDurationMs]);

  return (
    <ShowToastContext value={setToast}>
      <OutletContext value={outletState}>{children}</OutletContext>
      {toast && sheetCount === 0 && (
        <ToastView
          {...toast}
          position={isKeyboardOpen ? 'top' : 'bottom'}
          onDismiss={dismiss}
        />
      )}
    </ShowToastContext>
  );
}

/** Shows toasts inside an open sheet, whose window covers the provider's own toast. */
export function SheetToastOutlet() {
  const outlet = useContext(OutletContext);
  const changeSheetCount = outlet?.changeSheetCount;

  useEffect(() => {
    changeSheetCount?.(1);
    return () => changeSheetCount?.(-1);
  }, [changeSheetCount]);

  return outlet?.toast ? (
    <ToastView {...outlet.toast} position="top" onDismiss={outlet.dismiss} />
  ) : null;
}
