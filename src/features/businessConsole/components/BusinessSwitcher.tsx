import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MyBusiness} from '../../../api/myBusinesses';
import {BottomSheet} from '../../../components/BottomSheet';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {VenuePhoto} from '../../../components/VenuePhoto';

interface BusinessSwitcherProps {
  businesses: MyBusiness[];
  selectedId: string;
  onSelect: (businessId: string) => void;
}

export function BusinessSwitcher({
  businesses,
  selectedId,
  onSelect,
}: BusinessSwitcherProps) {
  const {t} = useTranslation(['businessConsole', 'team']);
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function selectBusiness(businessId: string) {
    setIsOpen(false);
    onSelect(businessId);
  }

  function openRegistration() {
    setIsOpen(false);
    navigation.navigate('BusinessRegistration');
  }

  return (
    <>
      <IconButton
        icon="swap-horizontal"
        label={t('switcher.open')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('switcher.title')}
        onClose={() => setIsOpen(false)}>
        <ListGroup>
          {businesses.map(business => (
            <ListRow
              key={business.id}
              leading={<VenuePhoto venue={business} />}
              title={business.name}
              subtitle={`${t(`team:roles.${business.role}`)} · ${t(`statuses.${business.status}`)}`}
              isSelected={business.id === selectedId}
              onPress={() => selectBusiness(business.id)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="storefront-plus-outline"
            title={t('switcher.add')}
            onPress={openRegistration}
          />
        </ListGroup>
      </BottomSheet>
    </>
  );
}
