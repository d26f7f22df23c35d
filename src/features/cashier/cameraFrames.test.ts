import {isNewScan} from './cameraFrames';

const CODE = 'DAMGA:M:7K2M9Q482913';
const ROTATED_CODE = 'DAMGA:M:7K2M9Q000111';
const OTHER_MEMBER_CODE = 'DAMGA:M:AAAAAA482913';
const VOUCHER_CODE = 'DAMGA:V:7K2M9Q4829';
const TABLE_LINK = 'https://damga.test/t/DEM0CAFE';

const lastScan = {qrValue: CODE, seenAt: 0};
const stamped = {type: 'stamped'};
const failed = {type: 'failed'};

function buildFrame(qrValue, seenAt = 33) {
  return {qrValue, seenAt};
}

test('another frame of the same code is ignored', () => {
  expect(isNewScan(buildFrame(CODE), lastScan, failed)).toBe(false);
});

test('the next customer is scanned over a receipt', () => {
  expect(isNewScan(buildFrame(OTHER_MEMBER_CODE), lastScan, stamped)).toBe(
    true,
  );
});

test('the stamped member’s rotated code keeps the receipt on screen', () => {
  expect(isNewScan(buildFrame(ROTATED_CODE), lastScan, stamped)).toBe(false);
});

test('the stamped member is scanned over their receipt on a later visit', () => {
  expect(isNewScan(buildFrame(ROTATED_CODE, 60_000), lastScan, stamped)).toBe(
    true,
  );
});

test('a collected voucher that is shown again later is checked again', () => {
  const voucherScan = buildFrame(VOUCHER_CODE, 0);
  const frame = buildFrame(VOUCHER_CODE, 60_000);

  expect(isNewScan(frame, voucherScan, {type: 'collectedVoucher'})).toBe(true);
});

test('a rotated code is scanned after a refusal', () => {
  expect(isNewScan(buildFrame(ROTATED_CODE), lastScan, failed)).toBe(true);
});

test('nothing is scanned while a request is in flight', () => {
  expect(
    isNewScan(buildFrame(OTHER_MEMBER_CODE), lastScan, {type: 'checking'}),
  ).toBe(false);
});

test('a foreign code does not replace a receipt', () => {
  expect(isNewScan(buildFrame(TABLE_LINK), lastScan, stamped)).toBe(false);
});

test.each([CODE, ROTATED_CODE])(
  '%s is ignored after a dismissal while it stays in view',
  qrValue => {
    expect(isNewScan(buildFrame(qrValue), lastScan, null)).toBe(false);
  },
);

test('a code is scanned again after a second out of view', () => {
  expect(isNewScan(buildFrame(CODE, 1_000), lastScan, null)).toBe(true);
});

test('another code is scanned at once after a dismissal', () => {
  expect(isNewScan(buildFrame(OTHER_MEMBER_CODE), lastScan, null)).toBe(true);
});
