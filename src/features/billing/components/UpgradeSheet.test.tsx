import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FakeBillingGateway} from '../../../../test/fakeBillingGateway';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {UpgradeSheet} from './UpgradeSheet';

const BUSINESS_ID = 'koprubasi0000000';

async function submitUpgrade(gateway: FakeBillingGateway, note: string) {
  await renderWithProviders(
    <UpgradeSheet
      businessId={BUSINESS_ID}
      title="Upgrade"
      initialNote=""
      onClose={jest.fn()}
    />,
    {isMember: true, platform: {createBillingGateway: () => gateway}},
  );
  await fireEvent.changeText(
    screen.getByLabelText('Invoice details or a note'),
    note,
  );
  await fireEvent.press(screen.getByRole('button', {name: 'Send the request'}));
}

it('passes the order to the billing gateway', async () => {
  const gateway = new FakeBillingGateway();

  await submitUpgrade(gateway, ' VKN 123 ');

  await waitFor(() =>
    expect(gateway.orders).toEqual([
      {businessId: BUSINESS_ID, note: 'VKN 123'},
    ]),
  );
});

it('keeps the note when the gateway fails', async () => {
  const gateway = new FakeBillingGateway();
  gateway.error = new Error('The gateway is unavailable.');

  await submitUpgrade(gateway, 'VKN 123');

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('VKN 123')).toBeOnTheScreen();
});
