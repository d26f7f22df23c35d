import {useTranslation} from 'react-i18next';
import {useDecisions} from '../../api/adminConsole';
import {Card} from '../../components/Card';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {DecisionRow} from './components/DecisionRow';

export function AdminAuditLogScreen() {
  const {t} = useTranslation('adminConsole');
  const query = useDecisions();

  return (
    <Screen title={t('links.AdminAuditLog')} isScrollable={false}>
      <CursorList
        query={query}
        items={query.data}
        getKey={entry => entry.id}
        renderItem={entry => (
          <Card padding="none">
            <DecisionRow entry={entry} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
