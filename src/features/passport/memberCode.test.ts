import {generateMemberCode, getSecondsUntilNextCode} from './memberCode';

const credential = {
  member_number: '7K2M9Q',
  secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ',
};

test.each([
  [59, '7K2M9Q287082'],
  [1111111109, '7K2M9Q081804'],
])(
  'the code at %d s matches the RFC 6238 vector',
  (epochSeconds, expectedCode) => {
    expect(generateMemberCode(credential, epochSeconds)).toBe(expectedCode);
  },
);

test.each([
  [60, 30],
  [89, 1],
])('at %d s the next code is %d s away', (epochSeconds, expectedSeconds) => {
  expect(getSecondsUntilNextCode(epochSeconds)).toBe(expectedSeconds);
});
