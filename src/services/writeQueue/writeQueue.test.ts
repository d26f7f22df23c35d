import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';

import {ErrorResponse, handle} from '../../../dev/inMemoryServer/handlers';
import {startTestServices} from '../../../test/testServices';
import {store} from '../../store/store';
import type {NewWrite} from '../../store/writeQueueSlice';
import {isSessionExpired, signOut} from '../session';
import {
  discardWrite,
  enqueueWrite,
  replaceWrite,
  resendWrite,
} from './writeQueue';

jest.mock('../backoff', () => ({getBackoffDelayMs: () => 1}));

const PHOTO = {
  id: 'photo00000000000',
  file: {
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1,
  },
};

interface NoteBody {
  text: string;
  base_version?: number;
}

/** Adds a versioned resource, and records the writes that it accepts. */
async function startNoteServer() {
  const services = await startTestServices({isMember: true});
  const notes = {
    acceptedTexts: [] as string[],
    version: 1,
    errorsByText: new Map<string, ErrorResponse>(),
  };
  services.server.addHandlers({
    method: 'put',
    pathPattern: /^\/notes$/,
    respond: ({body, accountId}) => {
      const {text, base_version: baseVersion} = body as NoteBody;
      const error = accountId
        ? notes.errorsByText.get(text)
        : new ErrorResponse(401, 'not_authenticated');
      if (error) {
        throw error;
      }
      if (baseVersion && baseVersion !== notes.version) {
        throw new ErrorResponse(409, 'version_conflict', {
          current_version: notes.version,
        });
      }
      notes.version += baseVersion ? 1 : 0;
      notes.acceptedTexts.push(text);
    },
  });
  const waitForAccepted = (texts: string[]) =>
    waitFor(() => expect(notes.acceptedTexts).toEqual(texts));
  return {...services, notes, waitForAccepted};
}

function buildNote(body: NoteBody, overrides: Partial<NewWrite> = {}) {
  return {
    type: 'notes.save',
    input: body,
    request: {method: 'put', url: '/notes', body},
    description: body.text,
    resourceKey: body.base_version ? 'versionedNote' : body.text,
    dependsOn: [],
    invalidates: [],
    uploads: [],
    ...overrides,
  };
}

function enqueueNote(body: NoteBody, overrides?: Partial<NewWrite>) {
  return enqueueWrite(buildNote(body, overrides));
}

const getWrites = () => store.getState().writeQueue.writes;

function waitForFailedWrite() {
  return waitFor(() => {
    const failedWrite = getWrites().find(({status}) => status === 'failed');
    expect(failedWrite).toBeDefined();
    return failedWrite!;
  });
}

describe('delivery', () => {
  test('offline writes survive a restart and are sent in order', async () => {
    const {setOnline, restart, waitForAccepted} = await startNoteServer();
    setOnline(false);
    await Promise.all(['a', 'b', 'c'].map(text => enqueueNote({text})));
    await restart();

    setOnline(true);

    await waitForAccepted(['a', 'b', 'c']);
  });

  test('a write whose responses are lost ten times is applied once', async () => {
    const {server, waitForAccepted} = await startNoteServer();
    server.shouldDropResponse = () => server.requests.length <= 10;

    await enqueueNote({text: 'a'});
    await enqueueNote({text: 'b'});

    await waitForAccepted(['a', 'b']);
  });

  test('a write that cannot be stored is rejected and not shown', async () => {
    await startNoteServer();
    await enqueueNote({text: 'a'});
    await waitFor(() => expect(getWrites()[0]?.status).toBe('sent'));
    jest
      .spyOn(AsyncStorage, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(enqueueNote({text: 'b'})).rejects.toThrow('disk full');

    expect(getWrites().map(write => write.description)).toEqual(['a']);
  });

  test('a rate-limited write waits without holding unrelated writes', async () => {
    const {notes, waitForAccepted} = await startNoteServer();
    const error = new ErrorResponse(429, 'rate_limited', {
      retry_after_seconds: 1,
    });
    notes.errorsByText.set('a', error);
    await enqueueNote({text: 'a'});
    await enqueueNote({text: 'b'});
    await waitForAccepted(['b']);

    notes.errorsByText.clear();

    await waitForAccepted(['b', 'a']);
  });

  test('deleting a record that is already gone succeeds', async () => {
    await startNoteServer();

    await enqueueNote({text: 'a'}, {request: {method: 'delete', url: '/gone'}});

    await waitFor(() => expect(getWrites()[0]?.status).toBe('sent'));
  });
});

describe('failures', () => {
  test('a refusal with the write’s success code counts as sent', async () => {
    const {notes} = await startNoteServer();
    notes.errorsByText.set('a', new ErrorResponse(403, 'not_team_member'));

    await enqueueNote({text: 'a'}, {successCode: 'not_team_member'});

    await waitFor(() => expect(getWrites()[0]?.status).toBe('sent'));
  });

  test('a refused write blocks only related writes until it is resent', async () => {
    const {notes, waitForAccepted} = await startNoteServer();
    notes.errorsByText.set('a', new ErrorResponse(400, 'validation_failed'));
    await enqueueNote({text: 'a'});
    await enqueueNote({text: 'same record'}, {resourceKey: 'a'});
    await enqueueNote({text: 'child'}, {dependsOn: ['a']});
    await enqueueNote({text: 'unrelated'});
    await waitForAccepted(['unrelated']);

    notes.errorsByText.clear();
    await resendWrite(await waitForFailedWrite());

    await waitForAccepted(['unrelated', 'a', 'same record', 'child']);
  });

  test('a write fails after five server errors and keeps its input', async () => {
    const {server, notes} = await startNoteServer();
    notes.errorsByText.set('a', new ErrorResponse(500, 'server_error'));

    await enqueueNote({text: 'a'});

    expect((await waitForFailedWrite()).input).toEqual({text: 'a'});
    expect(server.getRequests('put', '/notes')).toHaveLength(5);
  });
});

describe('accounts', () => {
  test("one account's writes are not shown or sent as another's", async () => {
    const {setOnline, signIn, waitForAccepted} = await startNoteServer();
    setOnline(false);
    await enqueueNote({text: 'by Deniz'});
    await signOut();
    await signIn('ece@example.com');
    setOnline(true);

    await enqueueNote({text: 'by Ece'});

    await waitForAccepted(['by Ece']);
    expect(getWrites().map(write => write.description)).toEqual(['by Ece']);
  });

  test('an ended session pauses the queue until sign-in', async () => {
    const {server, signIn, waitForAccepted} = await startNoteServer();
    server.accounts.accessTokens.clear();
    server.accounts.refreshTokens.clear();
    await enqueueNote({text: 'a'});
    await waitFor(() => expect(isSessionExpired()).toBe(true));

    await signIn();

    await waitForAccepted(['a']);
  });

  test('deleting the account erases its queue', async () => {
    const {setOnline} = await startNoteServer();
    setOnline(false);
    await enqueueNote({text: 'a'});

    await signOut({isAccountDeleted: true});

    expect((await AsyncStorage.getAllKeys()).join()).not.toContain('writes');
  });
});

describe('versions', () => {
  test('consecutive edits of one version do not conflict', async () => {
    const {setOnline, waitForAccepted} = await startNoteServer();
    setOnline(false);
    await enqueueNote({text: 'a', base_version: 1});
    await enqueueNote({text: 'b', base_version: 1});
    setOnline(true);
    await waitForAccepted(['a', 'b']);

    await enqueueNote({text: 'c', base_version: 1});

    await waitForAccepted(['a', 'b', 'c']);
  });

  test('an edit does not conflict with a bulk edit before it', async () => {
    const {notes, setOnline, waitForAccepted} = await startNoteServer();
    setOnline(false);
    await enqueueNote({text: 'bulk'}, {baseVersions: {versionedNote: 1}});
    await enqueueNote({text: 'a', base_version: 1});
    notes.version = 2;

    setOnline(true);

    await waitForAccepted(['bulk', 'a']);
  });

  test('a newer edit is overwritten only after the member resends', async () => {
    const {notes, waitForAccepted} = await startNoteServer();
    notes.version = 4;
    await enqueueNote({text: 'a', base_version: 1});
    await enqueueNote({text: 'b', base_version: 1});
    const conflictingWrite = await waitForFailedWrite();
    expect(notes.acceptedTexts).toEqual([]);

    await resendWrite(conflictingWrite);

    await waitForAccepted(['a', 'b']);
  });

  test('discarding a conflict does not let the next edit overwrite', async () => {
    const {notes} = await startNoteServer();
    notes.version = 2;
    await enqueueNote({text: 'a', base_version: 1});
    await enqueueNote({text: 'b', base_version: 1});

    await discardWrite(await waitForFailedWrite());

    expect((await waitForFailedWrite()).description).toBe('b');
    expect(notes.acceptedTexts).toEqual([]);
  });
});

describe('a story edit that was stored without a base version', () => {
  const storyEdit = {type: 'stories.save', resourceKey: 'story'};

  test('is sent as an edit of version 1', async () => {
    const {server, setOnline, restart, waitForAccepted} =
      await startNoteServer();
    setOnline(false);
    await enqueueNote({text: 'a'}, storyEdit);
    await enqueueNote({text: 'b'}, storyEdit);

    await restart();
    setOnline(true);

    await waitForAccepted(['a', 'b']);
    expect(server.getRequests('put', '/notes')).toMatchObject([
      {body: {base_version: 1}},
      {body: {base_version: 2}},
    ]);
  });

  test('is sent again if it was refused for the missing version', async () => {
    const {notes, restart, waitForAccepted} = await startNoteServer();
    const error = new ErrorResponse(400, 'validation_failed');
    error.body.fields = [
      {field: 'base_version', code: 'required', message: ''},
    ];
    notes.errorsByText.set('a', error);
    await enqueueNote({text: 'a'}, storyEdit);
    await waitForFailedWrite();
    notes.errorsByText.clear();

    await restart();

    await waitForAccepted(['a']);
  });
});

describe('photos', () => {
  test('photos are uploaded before their write', async () => {
    const {server, waitForAccepted} = await startNoteServer();

    await enqueueNote({text: 'a'}, {uploads: [PHOTO]});

    await waitForAccepted(['a']);
    expect(server.requests.map(({path}) => path)).toEqual([
      '/api/v1/uploads',
      '/notes',
    ]);
  });

  test.each([
    ['upload_not_found', 2],
    ['validation_failed', 1],
  ])(
    'a resend after %s makes %i uploads in all',
    async (code, expectedCount) => {
      const {server, notes, waitForAccepted} = await startNoteServer();
      notes.errorsByText.set('a', new ErrorResponse(400, code));
      await enqueueNote({text: 'a'}, {uploads: [PHOTO]});
      const failedWrite = await waitForFailedWrite();
      notes.errorsByText.clear();

      await resendWrite(failedWrite);

      await waitForAccepted(['a']);
      expect(server.getRequests('post', '/api/v1/uploads')).toHaveLength(
        expectedCount,
      );
    },
  );

  test('an upload is retried twice, then kept for the member to resend', async () => {
    const {server} = await startNoteServer();
    server.addHandlers(
      handle('post', '/api/v1/uploads', () => {
        throw new ErrorResponse(503, 'server_error');
      }),
    );

    await enqueueNote({text: 'a'}, {uploads: [PHOTO]});

    expect(await waitForFailedWrite()).toMatchObject({
      uploads: [PHOTO],
      error: {code: 'upload_failed'},
    });
    expect(server.getRequests('post', '/api/v1/uploads')).toHaveLength(3);
  });
});

describe('corrections', () => {
  const refusal = new ErrorResponse(400, 'validation_failed');

  test('a correction is sent before the writes that the failure blocked', async () => {
    const {notes, waitForAccepted} = await startNoteServer();
    notes.errorsByText.set('parent', refusal);
    await enqueueNote({text: 'parent'});
    await enqueueNote({text: 'child'}, {dependsOn: ['parent']});

    await replaceWrite(
      (await waitForFailedWrite()).id,
      buildNote({text: 'corrected'}, {resourceKey: 'parent'}),
    );

    await waitForAccepted(['corrected', 'child']);
  });

  test('a correction is sent after a later write that it depends on, and before its own dependents', async () => {
    const {notes, setOnline, waitForAccepted} = await startNoteServer();
    notes.errorsByText.set('item', refusal);
    await enqueueNote({text: 'item'});
    const {id} = await waitForFailedWrite();
    setOnline(false);
    await enqueueNote({text: 'combo'}, {dependsOn: ['item']});
    await enqueueNote({text: 'section'});
    await enqueueNote({text: 'unrelated'});

    await replaceWrite(
      id,
      buildNote(
        {text: 'corrected'},
        {resourceKey: 'item', dependsOn: ['section']},
      ),
    );
    setOnline(true);

    await waitForAccepted(['section', 'corrected', 'combo', 'unrelated']);
  });

  test.each([
    ['of the same type', {}, 'notes.save'],
    ['with a base version', {base_version: 1}, 'notes.update'],
  ])(
    'a blocked edit %s does not overwrite the correction',
    async (_name, fields, type) => {
      const {notes, waitForAccepted} = await startNoteServer();
      notes.errorsByText.set('first', refusal);
      await enqueueNote({text: 'first'}, {resourceKey: 'note'});
      await enqueueNote(
        {text: 'second', ...fields},
        {resourceKey: 'note', type},
      );
      await enqueueNote({text: 'child'}, {dependsOn: ['note']});

      await replaceWrite(
        (await waitForFailedWrite()).id,
        buildNote({text: 'corrected'}, {resourceKey: 'note'}),
      );

      await waitForAccepted(['corrected', 'child']);
    },
  );

  test('a write that is no edit, and the edits after it, still follow the correction', async () => {
    const {notes, waitForAccepted} = await startNoteServer();
    notes.errorsByText.set('first', refusal);
    await enqueueNote({text: 'first'}, {resourceKey: 'note'});
    await enqueueNote({text: 'end'}, {resourceKey: 'note', type: 'notes.end'});
    await enqueueNote({text: 'new'}, {resourceKey: 'note'});

    await replaceWrite(
      (await waitForFailedWrite()).id,
      buildNote({text: 'corrected'}, {resourceKey: 'note'}),
    );

    await waitForAccepted(['corrected', 'end', 'new']);
  });

  test('a correction does not overwrite an edit that was saved in the meantime', async () => {
    const {notes} = await startNoteServer();
    notes.errorsByText.set('a', refusal);
    await enqueueNote({text: 'a', base_version: 1});
    const {id} = await waitForFailedWrite();
    notes.version = 2;

    await replaceWrite(id, buildNote({text: 'b', base_version: 2}));

    expect((await waitForFailedWrite()).error?.code).toBe('version_conflict');
  });

  test('a correction does not upload a photo again', async () => {
    const {server, notes, waitForAccepted} = await startNoteServer();
    notes.errorsByText.set('a', refusal);
    await enqueueNote({text: 'a'}, {uploads: [PHOTO]});

    await replaceWrite(
      (await waitForFailedWrite()).id,
      buildNote({text: 'b'}, {uploads: [PHOTO]}),
    );

    await waitForAccepted(['b']);
    expect(
      server.requests.filter(({path}) => path === '/api/v1/uploads'),
    ).toHaveLength(1);
  });

  test('a correction of a discarded write is still sent', async () => {
    const {waitForAccepted} = await startNoteServer();

    await replaceWrite('discarded0000000', buildNote({text: 'b'}));

    await waitForAccepted(['b']);
  });
});
