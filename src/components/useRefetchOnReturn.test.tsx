import {act, screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../test/renderWithProviders';
import {useCursorQuery} from '../api/useCursorQuery';
import {CursorList} from './CursorList';
import {Text} from './Text';

interface NameListProps {
  fetchNames: () => string[];
  staleTime: number;
}

function NameList({fetchNames, staleTime}: NameListProps) {
  const query = useCursorQuery({
    queryKey: ['names'],
    fetchPage: async () => ({results: fetchNames(), next_cursor: null}),
    staleTime,
  });
  return (
    <CursorList
      query={query}
      items={query.data}
      getKey={name => name}
      renderItem={name => <Text>{name}</Text>}
      emptyState={<Text>Empty</Text>}
    />
  );
}

async function leaveListAndReturn(staleTime: number) {
  const fetchNames = jest.fn(() => ['Deniz']);
  const {navigation} = await renderWithProviders(
    <NameList fetchNames={fetchNames} staleTime={staleTime} />,
  );
  await screen.findByText('Deniz');
  await act(() => navigation.navigate('Settings'));
  fetchNames.mockReturnValue(['Deniz', 'Ece']);
  await act(() => navigation.goBack());
  return fetchNames;
}

test('a stale list is refetched on return to its screen', async () => {
  await leaveListAndReturn(0);

  expect(await screen.findByText('Ece')).toBeOnTheScreen();
});

test('a fresh list is not refetched on return to its screen', async () => {
  const fetchNames = await leaveListAndReturn(Infinity);

  expect(fetchNames).toHaveBeenCalledTimes(1);
});
