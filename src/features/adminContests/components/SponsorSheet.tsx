import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdminBusinesses} from '../../../api/adminBusinesses';
import type {Pledge} from '../../../api/contestPledges';
import {BottomSheet} from '../../../components/BottomSheet';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {QueryBoundary} from '../../../components/QueryBoundary';
import {SearchField} from '../../../components/SearchField';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';

interface SponsorSheetProps {
  /** Businesses that already have a pledge in the season. */
  excludedIds: string[];
  onSelect: (venue: Pledge['venue']) => void;
  onClose: () => void;
}

export function SponsorSheet({
  excludedIds,
  onSelect,
  onClose,
}: SponsorSheetProps) {
  const {t} = useTranslation('adminContests');
  const [searchText, setSearchText] = useState('');
  const businessesQuery = useAdminBusinesses(
    'approved',
    useDebouncedValue(searchText.trim()),
  );

  return (
    <BottomSheet isVisible title={t('rewards.sponsor')} onClose={onClose}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('rewards.search')}
        maxLength={100}
      />
      <QueryBoundary query={businessesQuery}>
        {businesses =>
          businesses.length === 0 ? (
            <Text color="textSecondary" align="center">
              {t('rewards.noMatch')}
            </Text>
          ) : (
            <ListGroup>
              {businesses.map(business => (
                <ListRow
                  key={business.id}
                  leading={<VenuePhoto venue={business} size={36} />}
                  title={business.name}
                  subtitle={business.district}
                  disabled={excludedIds.includes(business.id)}
                  onPress={() => onSelect(business)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
    </BottomSheet>
  );
}
