import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver or TalkBack speak `message`. `aria-live` works on Android only. */
export function announceMessage(message: string): void {
  // Without `queue`, VoiceOver interrupts one announcement with the next.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
}

/**
 * Announces `message` on mount and whenever it changes, unless another screen
 * covers the caller's. `skipsFirst` omits the message that it mounts with.
 */
export function useAnnouncement(
  message: string | undefined,
  {skipsFirst = false} = {},
): void {
  // `useIsFocused` would throw outside a navigator, as on the crash screen.
  const navigation = useContext(NavigationContext);
  const isScreenFocused = useEffectEvent(() => navigation?.isFocused() ?? true);
  const previousMessageRef = useRef(skipsFirst ? message : undefined);

  useEffect(() => {
    if (
      message &&
      message !== previousMessageRef.current &&
      isScreenFocused()
    ) {
      announceMessage(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
