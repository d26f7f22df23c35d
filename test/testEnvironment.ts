import {cleanup, configure} from '@testing-library/react-native/pure';

import {runCleanups} from './cleanups';
import {clearScreenReaderCalls} from './screenReader';

configure({asyncUtilTimeout: 15_000});

beforeEach(clearScreenReaderCalls);
// The main entry point's own hook yields to timers before it unmounts, so a
// pending one would update a screen outside `act`. This hook runs before it.
afterEach(async () => {
  await cleanup();
  await runCleanups();
});
