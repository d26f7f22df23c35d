import {configure} from '@testing-library/react-native';

import {runCleanups} from './cleanups';
import {clearScreenReaderCalls} from './screenReader';

configure({asyncUtilTimeout: 15_000});

beforeEach(clearScreenReaderCalls);
afterEach(runCleanups);
