import {useTranslation} from 'react-i18next';

import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';

export function MemberBenefits() {
  const {t} = useTranslation('auth');
  return (
    <ListGroup>
      <ListRow icon="gift-outline" tone="reward" title={t('benefits.stamps')} />
      <ListRow
        icon="heart-outline"
        tone="warning"
        title={t('benefits.follow')}
      />
      <ListRow
        icon="trophy-outline"
        tone="accent"
        title={t('benefits.contest')}
      />
    </ListGroup>
  );
}
