import * as namespaces from './resources';

test('an error code has one message across namespaces', () => {
  const codes = Object.values(namespaces).flatMap(({en}) =>
    Object.keys(en.errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});

test('"e-posta" has a non-breaking hyphen wherever a line could end in it', () => {
  const turkishText = JSON.stringify(
    Object.values(namespaces).map(({tr}) => tr),
  );

  expect(turkishText.match(/\S+ e-posta/gi)).toBeNull();
});
