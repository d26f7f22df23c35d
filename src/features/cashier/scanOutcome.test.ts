import {isNewScan, type ScanOutcome} from './scanOutcome';

const CODE = 'DAMGA:M:7K2M9Q482913';
const ROTATED_CODE = 'DAMGA:M:7K2M9Q000111';
const OTHER_MEMBER_CODE = 'DAMGA:M:AAAAAA482913';

const stamped = {type: 'stamped'} as ScanOutcome;
const failed = {type: 'failed'} as ScanOutcome;

test('another frame of the same code is ignored', () => {
  expect(isNewScan(CODE, CODE, failed)).toBe(false);
});

test('the next customer is scanned over a receipt', () => {
  expect(isNewScan(OTHER_MEMBER_CODE, CODE, stamped)).toBe(true);
});

test('the stamped member’s rotated code keeps the receipt on screen', () => {
  expect(isNewScan(ROTATED_CODE, CODE, stamped)).toBe(false);
});

test('a rotated code is scanned after a refusal', () => {
  expect(isNewScan(ROTATED_CODE, CODE, failed)).toBe(true);
});

test('nothing is scanned while a request is in flight', () => {
  expect(isNewScan(OTHER_MEMBER_CODE, CODE, {type: 'checking'})).toBe(false);
});

test('a foreign code does not replace a receipt', () => {
  expect(isNewScan('https://damga.test/t/DEM0CAFE', CODE, stamped)).toBe(false);
});
