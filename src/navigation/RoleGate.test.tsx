import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {applyQueryUpdate} from '../../test/queryUpdates';
import {renderWithProviders} from '../../test/renderWithProviders';
import {accountKeys} from '../api/account';
import {queryClient} from '../services/queryClient';
import {RoleGate} from './RoleGate';

const editorForm = (
  <RoleGate role="editor">
    <Text>Form</Text>
  </RoleGate>
);

/** Signs in with `role` and resolves once the account is fetched. */
async function renderEditorForm(role) {
  await renderWithProviders(editorForm, {isMember: true, account: {role}});
  await applyQueryUpdate(() =>
    queryClient.refetchQueries({queryKey: accountKeys.me}),
  );
}

function setCachedRole(role) {
  return applyQueryUpdate(() =>
    queryClient.setQueryData(accountKeys.me, account => ({...account, role})),
  );
}

test('a screen opens offline while the role is unknown', async () => {
  const {setOnline, signIn} = await renderWithProviders(editorForm);
  await act(() => setOnline(false));

  await act(() => signIn());

  expect(await screen.findByText('Form')).toBeOnTheScreen();
});

test('a denied screen opens once the role is granted', async () => {
  await renderEditorForm('member');
  await screen.findByText('You don’t have access');

  await setCachedRole('admin');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('an open form stays when the role is revoked', async () => {
  await renderEditorForm('admin');

  await setCachedRole('member');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});
