import {expect, test} from './support/fixtures';

test.describe.configure({mode: 'serial'});

for (const runNumber of [1, 2]) {
  test(`run ${runNumber} sees no earlier change to the database`, async ({
    server,
  }) => {
    const api = await server.signIn('member');

    const accountBeforeChange = await api.get('/me');
    await api.patch('/me', {display_name: 'Changed'});

    expect(accountBeforeChange.display_name).toBe('Deniz Aksoy');
  });
}
