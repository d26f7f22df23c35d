import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';

const TOPICS = [
  {name: 'stamp', icon: 'stamper'},
  {name: 'reward', icon: 'gift-outline'},
  {name: 'undo', icon: 'undo'},
] as const;

export function CashierGuide() {
  const {t} = useTranslation('businessConsole');
  return (
    <ListGroup title={t('cashierGuide.title')}>
      {TOPICS.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          tone="neutral"
          title={t(`cashierGuide.${name}.title`)}
          subtitle={t(`cashierGuide.${name}.message`)}
        />
      ))}
    </ListGroup>
  );
}
