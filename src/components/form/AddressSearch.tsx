import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  type AddressMatch,
  MIN_ADDRESS_QUERY_LENGTH,
  useAddressSearch,
} from '../../api/addresses';
import {useIsOnline} from '../../services/connectivity';
import {joinDetails} from '../../utils/text';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';
import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

/** Searches the addresses that the server already stores. */
export function AddressSearch({
  onSelect,
}: {
  onSelect: (match: AddressMatch) => void;
}) {
  const {t} = useTranslation('location');
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const {data: matches, isError} = useAddressSearch(
    useDebouncedValue(text.trim()),
  );
  const isSearching = text.trim().length >= MIN_ADDRESS_QUERY_LENGTH;
  const hasFailed = isError || !isOnline;
  const notice =
    isSearching && (hasFailed || matches?.length === 0)
      ? t(hasFailed ? 'searchFailed' : 'noMatches')
      : undefined;
  useAnnouncement(notice);

  function selectMatch(match: AddressMatch) {
    Keyboard.dismiss();
    setText('');
    onSelect(match);
  }

  return (
    <>
      <SearchField
        value={text}
        placeholder={t('searchPlaceholder')}
        maxLength={100}
        onChangeText={setText}
      />
      {Boolean(notice) && (
        <Text variant="caption" color="textSecondary">
          {notice}
        </Text>
      )}
      {isSearching && matches && matches.length > 0 && (
        <ListGroup>
          {matches.map(match => (
            <ListRow
              key={match.id}
              icon="map-marker-outline"
              title={match.name}
              subtitle={joinDetails([match.address, match.district])}
              onPress={() => selectMatch(match)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
