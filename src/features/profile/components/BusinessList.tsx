import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {MyBusiness, useMyBusinesses} from '../../../api/myBusinesses';
import {Badge} from '../../../components/Badge';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Photo} from '../../../components/Photo';
import {useMemberAction} from '../../../services/useMemberAction';
import {categoryVisuals} from '../../../theme/visuals';

export function BusinessList({
  query,
}: {
  query: ReturnType<typeof useMyBusinesses>;
}) {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const openRegistration = useMemberAction(() =>
    navigation.navigate('BusinessRegistration'),
  );

  return (
    <ListGroup title={t('business.title')}>
      {query.data?.businesses.map(business => (
        <BusinessRow key={business.id} business={business} />
      ))}
      {query.isEnabled && query.isLoadingError && (
        <ListRow
          icon="refresh"
          tone="warning"
          title={t('business.loadFailed')}
          subtitle={t('common:actions.retry')}
          onPress={() => query.refetch()}
        />
      )}
      <ListRow
        icon="storefront-plus-outline"
        tone="success"
        title={t('business.register')}
        subtitle={t('business.registerHint')}
        onPress={() => openRegistration()}
      />
    </ListGroup>
  );
}

function BusinessRow({business}: {business: MyBusiness}) {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const {id, name, cover, category, role, status} = business;

  return (
    <ListRow
      leading={
        <Photo image={cover} visual={categoryVisuals[category]} size={36} />
      }
      title={name}
      subtitle={t(`roles.${role}`)}
      trailing={
        status !== 'approved' && (
          <Badge
            tone={status === 'pending' ? 'accent' : 'warning'}
            label={t(`statuses.${status}`)}
          />
        )
      }
      onPress={() => navigation.navigate('BusinessConsole', {businessId: id})}
    />
  );
}
