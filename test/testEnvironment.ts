import {configure} from '@testing-library/react-native';

import {runCleanups} from './cleanups';

configure({asyncUtilTimeout: 15_000});

afterEach(runCleanups);
