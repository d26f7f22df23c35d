import {version} from '../../../package.json';
import type {AppConfiguration} from '../types';

/** `npm run android` forwards this port from the phone to the computer. */
const DEVELOPMENT_SERVER_ORIGIN = 'http://localhost:8000';

/** A release build cannot be made with an empty `serverHost`. */
export function createConfiguration(serverHost: string): AppConfiguration {
  const origin = serverHost
    ? `https://${serverHost}`
    : DEVELOPMENT_SERVER_ORIGIN;
  return {apiBaseUrl: origin, appLinkOrigin: origin, appVersion: version};
}
