import {useTranslation} from 'react-i18next';
import {useDecisions} from '../../api/adminConsole';
import {EmptyState} from '../../components/EmptyState';
import {HistoryList} from '../../components/HistoryList';
import {Screen} from '../../components/Screen';
import {DecisionRow} from './components/DecisionRow';

export function AdminAuditLogScreen() {
  const {t} = useTranslation('adminConsole');
  const query = useDecisions();

  return (
    <Screen title={t('links.AdminAuditLog')} isScrollable={false}>
      <HistoryList
        query={query}
        renderEntry={entry => <DecisionRow entry={entry} />}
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
