import {renderWithProviders} from '../../../../test/renderWithProviders';
import {getAnnouncements} from '../../../../test/screenReader';
import {OrderTotal} from './OrderTotal';

test('the total is announced', async () => {
  await renderWithProviders(<OrderTotal totalKurus={12_500} />);

  expect(getAnnouncements()).toEqual([
    expect.stringMatching(/^Approximate total: .*125/),
  ]);
});
