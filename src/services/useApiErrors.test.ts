import {renderHook} from '@testing-library/react-native';

import {i18n} from '../i18n/i18n';
import {ApiError} from './ApiError';
import {useApiErrors} from './useApiErrors';

async function getFormErrors(details: Partial<ApiError>) {
  await i18n.changeLanguage('en');
  const {result} = await renderHook(useApiErrors);
  const form = {
    getValues: jest.fn(() => ({sizes: [{label: ''}]})),
    setError: jest.fn(),
  };
  const error = new ApiError({
    status: 400,
    code: 'validation_failed',
    message: '',
    ...details,
  });
  result.current.setFormErrors(error, form as never);
  return form.setError.mock.calls;
}

test('a nested field error is placed on its field', async () => {
  const fields = [{field: 'sizes.0.label', code: 'blank', message: ''}];

  expect(await getFormErrors({fields})).toEqual([
    ['sizes.0.label', {message: 'Check this value.'}],
  ]);
});

test('an error of a field that the form lacks is placed on the root', async () => {
  const fields = [{field: 'section_id', code: 'invalid', message: ''}];

  expect(await getFormErrors({fields})).toEqual([
    ['root', {message: 'Some of the details need correcting.'}],
  ]);
});

test('an unknown code gets the general message', async () => {
  expect(await getFormErrors({code: 'added_in_a_later_version'})).toEqual([
    ['root', {message: 'That didn’t work. Please try again.'}],
  ]);
});
