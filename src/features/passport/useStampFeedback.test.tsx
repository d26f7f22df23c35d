import {act, screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {passportKeys, usePassport} from '../../api/passport';
import {Text} from '../../components/Text';
import {queryClient} from '../../services/queryClient';
import {useStampFeedback} from './useStampFeedback';

function StampCounter({isVisible}) {
  const cards = usePassport({isVisible: false}).data?.cards;
  useStampFeedback(cards, isVisible);
  return <Text>{`Stamps: ${cards?.[0].stamp_count}`}</Text>;
}

async function renderPassport({isVisible = true} = {}) {
  const trigger = jest.fn();
  const {server} = await renderWithProviders(
    <StampCounter isVisible={isVisible} />,
    {
      isMember: true,
      platform: {haptics: {trigger}},
    },
  );
  await screen.findByText('Stamps: 4');

  async function receiveCard(stampCount, stampedAt) {
    Object.assign(server.loyalty.card, {
      stamp_count: stampCount,
      last_stamped_at: stampedAt.toISOString(),
    });
    await act(() => queryClient.refetchQueries({queryKey: passportKeys.all}));
    await screen.findByText(`Stamps: ${stampCount}`);
  }
  return {trigger, receiveCard};
}

test('a stamp is announced once however often its card changes', async () => {
  const {trigger, receiveCard} = await renderPassport();
  const stampedAt = new Date();

  await receiveCard(1, stampedAt);
  await receiveCard(2, stampedAt);

  expect(screen.getByText(/^Stamp added at/)).toBeOnTheScreen();
  expect(trigger).toHaveBeenCalledTimes(1);
});

test('an undo, which restores an older stamp, is not announced', async () => {
  const {trigger, receiveCard} = await renderPassport();

  await receiveCard(3, new Date(Date.now() - 10 * 60_000));

  expect(trigger).not.toHaveBeenCalled();
});

test('a stamp is not announced while another screen is open', async () => {
  const {trigger, receiveCard} = await renderPassport({isVisible: false});

  await receiveCard(5, new Date());

  expect(trigger).not.toHaveBeenCalled();
});
