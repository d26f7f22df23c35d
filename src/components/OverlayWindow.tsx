import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {EscapeArea, type ModalWindowProps} from './ModalWindow';
import {getLastPressedRef} from './Pressable';

/**
 * For iOS: a window above every modal. The overlay takes VoiceOver's focus and
 * contains it, but does not restore it.
 */
export function OverlayWindow({onClose, children}: ModalWindowProps) {
  useEffect(() => {
    const openerRef = getLastPressedRef();
    return () => {
      if (openerRef?.current) {
        AccessibilityInfo.sendAccessibilityEvent(openerRef.current, 'focus');
      }
    };
  }, []);

  return (
    <FullWindowOverlay>
      <EscapeArea onEscape={onClose}>{children}</EscapeArea>
    </FullWindowOverlay>
  );
}
