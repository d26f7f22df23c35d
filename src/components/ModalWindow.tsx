import {type ReactNode, type RefObject} from 'react';
import {
  AccessibilityInfo,
  type HostInstance,
  Modal,
  StyleSheet,
  View,
} from 'react-native';

export interface ModalWindowProps {
  title: string;
  /** The heading that takes the screen reader's focus. */
  titleRef: RefObject<HostInstance | null>;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A transparent full-screen window. The system keeps the screen reader inside
 * it and restores the previous focus when it closes.
 */
export function ModalWindow({
  title,
  titleRef,
  onClose,
  children,
}: ModalWindowProps) {
  function focusTitle() {
    if (titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={focusTitle}
      onRequestClose={onClose}>
      <EscapeArea onEscape={onClose}>{children}</EscapeArea>
    </Modal>
  );
}

interface EscapeAreaProps {
  onEscape: () => void;
  children: ReactNode;
}

/** Fills its parent and receives VoiceOver's escape gesture from its children. */
export function EscapeArea({onEscape, children}: EscapeAreaProps) {
  return (
    // View flattening ignores `onAccessibilityEscape` and would drop the handler.
    <View
      collapsable={false}
      onAccessibilityEscape={onEscape}
      style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
