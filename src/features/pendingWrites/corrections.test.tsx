import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {ErrorResponse, handle} from '../../../dev/inMemoryServer/handlers';
import {buildMenuSection} from '../../../test/menuFactories';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {updateAccountWrite} from '../../api/account';
import {assignOwnerWrite, decideWrite} from '../../api/adminBusinesses';
import {saveGuideWrite} from '../../api/adminGuides';
import {savePlaceWrite} from '../../api/adminPlaces';
import {declineUpgradeWrite} from '../../api/billing';
import {saveEventWrite} from '../../api/managedEvents';
import {saveStoryWrite} from '../../api/managedStories';
import {saveComboWrite} from '../../api/menuEditorWrites';
import {decideReviewWrite, decideStoryWrite} from '../../api/moderation';
import {queueWrite} from '../../api/queuedWrites';
import {createProgramWrite} from '../../api/stampPrograms';
import {updateTableWrite} from '../../api/tableCodes';
import {inviteWrite} from '../../api/team';
import {createFormPhoto} from '../../api/uploads';
import {store} from '../../store/store';
import {EMPTY_OPENING_HOURS} from '../../utils/openingHours';
import {PendingWritesScreen} from './PendingWritesScreen';

// Both are valid in every field, including an email address.
const REFUSED_TEXT = 'refused@example.com';
const CORRECTED_TEXT = 'corrected@example.com';

const businessId = 'koprubasi0000000';
const id = 'record0000000000';
const name = 'Köprübaşı Kahve';
const section = buildMenuSection();
const [item] = section.items;
const photo = createFormPhoto({
  uri: 'file:///a.jpg',
  name: 'a.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 1,
});
const location = {address: 'Köprübaşı 1', lat: 39.77, lng: 30.52};

const SERVER_HANDLERS = [
  ...['post', 'put', 'patch'].map(method => ({
    method,
    pathPattern: /^\/api\/v1\/(me$|businesses\/|admin\/)/,
    respond: ({body}) => {
      if (JSON.stringify(body).includes(REFUSED_TEXT)) {
        const error = new ErrorResponse(400, 'validation_failed');
        error.body.fields = [{field: 'reward', code: 'invalid', message: ''}];
        throw error;
      }
    },
  })),
  handle('get', '/api/v1/businesses/{business_id}/menu', () => ({
    sections: [section],
    combos: [],
  })),
  handle('get', '/api/v1/businesses/{business_id}/stamp-programs', () => ({
    venue: {id: businessId, name, category: 'cafe', cover: null},
    programs: [],
  })),
];

/** Each case builds the write's input around the text that is corrected. */
const NEW_RECORD_CASES = [
  {
    subject: 'new story',
    write: saveStoryWrite,
    buildInput: caption => ({
      businessId,
      isNew: true,
      story: {id, caption, photo},
    }),
  },
  ...[businessId, null].map(ownerId => ({
    subject: ownerId ? 'new business event' : 'new city event',
    write: saveEventWrite,
    buildInput: title => ({
      isNew: true,
      event: {
        ...location,
        id,
        business_id: ownerId,
        title,
        description: 'Akustik gece',
        type: 'concert',
        is_all_day: false,
        start_date: '2099-05-17',
        start_time: '20:00',
        end_date: '2099-05-17',
        end_time: '22:30',
        venue_name: name,
        photo,
      },
    }),
  })),
  {
    subject: 'new place',
    write: savePlaceWrite,
    buildInput: placeName => ({
      isNew: true,
      place: {
        ...location,
        id,
        name: placeName,
        kind: 'park',
        description: 'Gölet kıyısı',
        visit_info: 'Giriş ücretsiz',
        district: 'Sazova',
        opening_hours: EMPTY_OPENING_HOURS,
        photos: [photo],
      },
    }),
  },
  {
    subject: 'new guide',
    write: saveGuideWrite,
    buildInput: title => ({
      isNew: true,
      guide: {
        id,
        kind: 'collection',
        title,
        subtitle: 'Üç durak',
        body: 'Yürüyerek gezilir.',
        cover: photo,
        is_published: true,
        items: [
          {
            target_type: 'venue',
            target_id: businessId,
            target: null,
            note: 'Salep',
          },
        ],
      },
    }),
  },
  {
    subject: 'new combo',
    write: saveComboWrite,
    buildInput: comboName => ({
      businessId,
      isNew: true,
      itemIds: [item.id],
      combo: {
        id,
        name: comboName,
        price_kurus: 7050,
        serving_count: 2,
        lines: [{size_id: item.sizes[0].id, quantity: 2}],
      },
    }),
  },
  {
    subject: 'new stamp card',
    write: createProgramWrite,
    buildInput: reward => ({
      businessId,
      id,
      name: 'Kahve kartı',
      reward,
      stamps_needed: 8,
    }),
  },
];

const ONE_VALUE_CASES = [
  {
    subject: 'display name',
    write: updateAccountWrite,
    buildInput: displayName => ({display_name: displayName}),
  },
  {
    subject: 'team invitation',
    write: inviteWrite,
    buildInput: email => ({businessId, email, role: 'staff'}),
  },
  {
    subject: 'owner invitation',
    write: assignOwnerWrite,
    buildInput: email => ({businessId, email}),
  },
  {
    subject: 'table label',
    write: updateTableWrite,
    buildInput: label => ({
      businessId,
      table: {id, version: 3, table_label: label, is_archived: false},
    }),
  },
  {
    subject: 'rejection of a business',
    write: decideWrite,
    buildInput: reason => ({businessId, name, status: 'rejected', reason}),
  },
  {
    subject: 'refusal of an upgrade',
    write: declineUpgradeWrite,
    buildInput: reason => ({upgradeId: id, name, reason}),
  },
  {
    subject: 'removal of a review',
    write: decideReviewWrite,
    buildInput: note => ({id, name, version: 2, decision: 'remove', note}),
  },
  {
    subject: 'removal of a story',
    write: decideStoryWrite,
    buildInput: note => ({id, name, decision: 'remove', note}),
  },
];

async function renderPendingWrites() {
  await renderWithProviders(<PendingWritesScreen />, {
    isMember: true,
    account: {role: 'admin'},
    handlers: SERVER_HANDLERS,
  });
}

async function correctRefusedText() {
  await userEvent.press(await screen.findByRole('button', {name: 'Edit'}));
  await userEvent.paste(
    await screen.findByDisplayValue(REFUSED_TEXT),
    CORRECTED_TEXT,
  );
  // A sheet's button follows the card's button of the same name.
  await userEvent.press(
    screen.getAllByRole('button', {name: /^(Save|Publish|Send again)$/}).at(-1),
  );
}

function waitForSentRequests(requests) {
  return waitFor(() =>
    expect(
      store
        .getState()
        .writeQueue.writes.map(({status, request}) => ({status, request})),
    ).toEqual(requests.map(request => ({status: 'sent', request}))),
  );
}

test.each([...NEW_RECORD_CASES, ...ONE_VALUE_CASES])(
  '$subject: a correction changes nothing but the edited text',
  async ({write, buildInput}) => {
    await renderPendingWrites();
    await act(() => queueWrite(write, buildInput(REFUSED_TEXT)));

    await correctRefusedText();

    await waitForSentRequests([
      write.buildDetails(buildInput(CORRECTED_TEXT)).request,
    ]);
  },
);

test('the correction of a name keeps the account change that waits behind it', async () => {
  await renderPendingWrites();
  await act(() => queueWrite(updateAccountWrite, {display_name: REFUSED_TEXT}));
  await act(() => queueWrite(updateAccountWrite, {language: 'tr'}));

  await correctRefusedText();

  await waitForSentRequests([
    expect.objectContaining({body: {display_name: CORRECTED_TEXT}}),
    expect.objectContaining({body: {language: 'tr'}}),
  ]);
});

test('a failed write without a typed value offers no Edit', async () => {
  await renderPendingWrites();

  await act(() => queueWrite(updateAccountWrite, {language: REFUSED_TEXT}));

  await screen.findByRole('button', {name: 'Send again'});
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
});

test('the error of a refused field clears as soon as the field is edited', async () => {
  await renderPendingWrites();
  const terms = {name: 'Kahve kartı', reward: REFUSED_TEXT, stamps_needed: 8};
  await act(() => queueWrite(createProgramWrite, {businessId, id, ...terms}));
  await userEvent.press(await screen.findByRole('button', {name: 'Edit'}));
  await screen.findByText('Check this value.');

  await fireEvent.changeText(
    screen.getByDisplayValue(REFUSED_TEXT),
    CORRECTED_TEXT,
  );

  await waitFor(() =>
    expect(screen.queryByText('Check this value.')).toBeNull(),
  );
});
