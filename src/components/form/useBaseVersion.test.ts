import {renderHook} from '@testing-library/react-native';
import {useBaseVersion} from './useBaseVersion';

async function getVersionAfterRefetch(refetchedPriceKurus: number) {
  const {result, rerender} = await renderHook(
    ({version, priceKurus}: {version: number; priceKurus: number}) =>
      useBaseVersion(version, {priceKurus}),
    {initialProps: {version: 1, priceKurus: 5500}},
  );
  await rerender({version: 2, priceKurus: refetchedPriceKurus});
  return result.current;
}

test('follows a new version whose content is what the form opened with', async () => {
  expect(await getVersionAfterRefetch(5500)).toBe(2);
});

test('keeps the opening version after another edit, so that saving conflicts', async () => {
  expect(await getVersionAfterRefetch(6000)).toBe(1);
});
