import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {type ToastOptions, ToastView} from './ToastView';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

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
  const dismiss = useCallback(() => setToast(null), []);
  const changeSheetCount = useCallback(
    (change: number) => setSheetCount(count => count + change),
    [],
  );
  const outletState = useMemo(
    () => ({toast, dismiss, changeSheetCount}),
    [toast, dismiss, changeSheetCount],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismiss,
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  return (
    <ShowToastContext value={setToast}>
      <OutletContext value={outletState}>{children}</OutletContext>
      {toast && sheetCount === 0 && (
        <AboveModalScreens>
          <ToastView {...toast} position="bottom" onDismiss={dismiss} />
        </AboveModalScreens>
      )}
    </ShowToastContext>
  );
}

/** On iOS a screen presented as a modal covers the root view. */
function AboveModalScreens({children}: {children: ReactNode}) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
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
