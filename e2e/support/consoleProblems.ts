import type {Page} from '@playwright/test';

const EXPECTED_MESSAGES = [
  // Chromium logs every refusal, including those that the app handles.
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  // Going offline closes a socket that may still be connecting.
  /^WebSocket connection to .* failed: WebSocket is closed before/,
  // Tests turn the setting on, and Reanimated's development build logs it on import.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // The option is valid on a phone; react-native-web has no native driver.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Appends the page's uncaught errors, console errors and warnings to `problems`. */
export function collectConsoleProblems(
  page: Page,
  problems: string[],
  allowedMessages: RegExp[],
): void {
  const ignoredPatterns = [...EXPECTED_MESSAGES, ...allowedMessages];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !ignoredPatterns.some(pattern => pattern.test(text))) {
      problems.push(`${text} (${message.location().url})`);
    }
  });
}
