import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {useState} from 'react';

import type {InMemoryServer} from '../../../dev/inMemoryServer/InMemoryServer';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {Button} from '../../components/Button';
import {Input} from '../../components/Input';
import {useMemberAction} from '../../services/useMemberAction';

const EMAIL = 'ipek@example.com';

function Composer({onPublish}: {onPublish: (text: string) => void}) {
  const [text, setText] = useState('');
  const publish = useMemberAction(() => onPublish(text));
  return (
    <>
      <Input aria-label="Review" value={text} onChangeText={setText} />
      <Button label="Publish" onPress={publish} />
    </>
  );
}

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

const fillField = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

async function openSignIn(options = {}) {
  const onPublish = jest.fn();
  const services = await renderWithProviders(
    <Composer onPublish={onPublish} />,
    options,
  );
  await fillField('Review', 'Harika çibörek');
  await pressButton('Publish');
  return {...services, onPublish};
}

async function requestCode(server: InMemoryServer, email = EMAIL) {
  await fillField('Email address', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return server.accounts.codesByEmail.get(EMAIL)!.code;
}

test('a guest signs in and the action runs with their input', async () => {
  const {server, onPublish} = await openSignIn();
  server.accounts.getOrCreateAccount(EMAIL, {display_name: 'İpek'});

  await fillField('Sign-in code', await requestCode(server));

  await waitFor(() =>
    expect(onPublish.mock.calls).toEqual([['Harika çibörek']]),
  );
});

test('leaving sign-in drops the action and keeps the input', async () => {
  const {onPublish} = await openSignIn();

  await pressButton('Back');

  expect(onPublish).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Harika çibörek');
});

test('an address typed with a Turkish capital İ and spaces is normalised', async () => {
  const {server} = await openSignIn();

  await requestCode(server, ' İpek@Example.com ');

  expect([...server.accounts.codesByEmail.keys()]).toEqual([EMAIL]);
});

async function completeSignUp(server: InMemoryServer) {
  await fillField('Sign-in code', await requestCode(server));
  await fillField('Your name', 'İpek Uslu');
  await pressButton('Get started');
}

test("a new member keeps the guest's interests", async () => {
  const {server} = await openSignIn({preferences: {guestInterests: ['art']}});

  await completeSignUp(server);

  await waitFor(() =>
    expect(server.accounts.getOrCreateAccount(EMAIL).interests).toEqual([
      'art',
    ]),
  );
});

test('signing up gives no email consent by default', async () => {
  const {server} = await openSignIn();

  await completeSignUp(server);

  await waitFor(() =>
    expect(server.accounts.getOrCreateAccount(EMAIL)).toMatchObject({
      display_name: 'İpek Uslu',
      notify_email: false,
    }),
  );
});

test('an expired code can be replaced at once', async () => {
  const {server} = await openSignIn();
  const code = await requestCode(server);
  server.accounts.codesByEmail.clear();

  await fillField('Sign-in code', code);

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});

test('a code is kept for a retry when the server is unreachable', async () => {
  const {server, setOnline} = await openSignIn();
  const code = await requestCode(server);
  await act(() => setOnline(false));
  await fillField('Sign-in code', code);
  await screen.findByText(/can’t be reached/);

  await act(() => setOnline(true));
  await pressButton('Try again');

  expect(await screen.findByText('Welcome!')).toBeOnTheScreen();
});
