import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AdminUpgrade,
  type UpgradeStatus,
  useAdminUpgrades,
  useDeclineUpgrade,
} from '../../api/billing';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {PaymentSheet} from '../../components/PaymentSheet';
import {ReasonSheet} from '../../components/ReasonSheet';
import {Screen} from '../../components/Screen';
import {TabStrip} from '../../components/TabStrip';
import {useToast} from '../../components/Toast';
import {UpgradeCard} from './components/UpgradeCard';

const STATUSES: UpgradeStatus[] = ['pending', 'confirmed', 'declined'];

export function AdminUpgradesScreen() {
  const {t} = useTranslation('billing');
  const showToast = useToast();
  const [status, setStatus] = useState<UpgradeStatus>('pending');
  const [upgradeToConfirm, setUpgradeToConfirm] = useState<AdminUpgrade | null>(
    null,
  );
  const [upgradeToDecline, setUpgradeToDecline] = useState<AdminUpgrade | null>(
    null,
  );
  const query = useAdminUpgrades(status);
  const declineUpgrade = useDeclineUpgrade();

  async function submitDecline({id, business}: AdminUpgrade, reason: string) {
    await declineUpgrade({upgradeId: id, name: business.name, reason});
    showToast({message: t('admin.declined')});
  }

  return (
    <Screen
      title={t('admin.title')}
      isScrollable={false}
      toolbar={
        <TabStrip
          options={STATUSES.map(value => ({
            value,
            label: t(`admin.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }>
      <CursorList
        key={status}
        query={query}
        items={query.data}
        offlineMessage={t('admin.offline')}
        getKey={upgrade => upgrade.id}
        renderItem={upgrade => (
          <UpgradeCard
            upgrade={upgrade}
            onRecordPayment={() => setUpgradeToConfirm(upgrade)}
            onDecline={() => setUpgradeToDecline(upgrade)}
          />
        )}
        emptyState={
          <EmptyState
            icon="crown-outline"
            tone="reward"
            title={t(`admin.emptyTitles.${status}`)}
            message={t('admin.emptyMessage')}
          />
        }
      />
      {upgradeToConfirm && (
        <PaymentSheet
          business={upgradeToConfirm.business}
          currentPaidUntil={upgradeToConfirm.business_paid_until}
          onClose={() => setUpgradeToConfirm(null)}
        />
      )}
      {upgradeToDecline && (
        <ReasonSheet
          title={t('admin.declineTitle')}
          subtitle={upgradeToDecline.business.name}
          submitLabel={t('admin.decline')}
          onSubmit={reason => submitDecline(upgradeToDecline, reason)}
          onClose={() => setUpgradeToDecline(null)}
        />
      )}
    </Screen>
  );
}
