import * as namespaces from './resources';

test('an error code has one message across namespaces', () => {
  const codes = Object.values(namespaces).flatMap(({en}) =>
    Object.keys(en.errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});
