import path from 'node:path';

import {PROJECT_ROOT} from '../../scripts/paths';
import type {AppOptions} from './appOptions';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');

export const VARIANTS: Record<string, AppOptions> = {
  'dark-tr': {theme: 'dark', language: 'tr'},
  'light-en': {theme: 'light', language: 'en'},
  narrow: {theme: 'light', language: 'tr', viewport: {width: 320, height: 640}},
  'large-text': {theme: 'dark', language: 'tr', fontScale: 2},
};

export const DEFAULT_VARIANTS = ['dark-tr', 'light-en'];
