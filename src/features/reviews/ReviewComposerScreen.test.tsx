import {screen, userEvent} from '@testing-library/react-native';

import {ErrorResponse, handle} from '../../../dev/inMemoryServer/handlers';
import {applyQueryUpdate} from '../../../test/queryUpdates';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {reviewKeys} from '../../api/reviewKeys';
import {queryClient} from '../../services/queryClient';
import {ReviewComposerScreen} from './ReviewComposerScreen';

const params = {targetType: 'venue', targetId: 'venue00000000000'};

/** Opens the form of a venue whose later requests are answered with 404. */
async function openForm() {
  const getOverview = jest
    .fn(() => {
      throw new ErrorResponse(404, 'not_found');
    })
    .mockImplementationOnce(() => ({target_name: 'Kahve', can_review: true}));
  await renderWithProviders(<ReviewComposerScreen route={{params}} />, {
    isMember: true,
    handlers: [
      handle(
        'get',
        '/api/v1/review-targets/{target_type}/{target_id}',
        getOverview,
      ),
    ],
  });
  return screen.findByLabelText(/^Your experience/);
}

function refetchOverview() {
  return applyQueryUpdate(() =>
    queryClient.refetchQueries({queryKey: reviewKeys.all}),
  );
}

test('an untouched form closes when its venue is suspended', async () => {
  await openForm();

  await refetchOverview();

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('typed text stays when the venue is suspended', async () => {
  await userEvent.paste(await openForm(), 'Salep harika');

  await refetchOverview();

  expect(screen.getByDisplayValue('Salep harika')).toBeOnTheScreen();
});
