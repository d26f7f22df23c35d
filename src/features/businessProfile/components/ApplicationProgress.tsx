import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';

const STAGES = [
  {name: 'review', icon: 'timer-sand'},
  {name: 'setup', icon: 'playlist-check'},
  {name: 'listing', icon: 'storefront-outline'},
] as const;

/** Confirms that the server has an application and lists its remaining stages. */
export function ApplicationProgress({businessName}: {businessName: string}) {
  const {t} = useTranslation('businessProfile');
  return (
    <>
      <EmptyState
        icon="store-check-outline"
        tone="success"
        title={t('submitted.title')}
        message={businessName}
      />
      <ListGroup title={t('stages.title')}>
        {STAGES.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`stages.${name}.title`)}
            subtitle={t(`stages.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
