import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AdminUpgrade} from '../../../api/billing';
import {useTimeZone} from '../../../api/useCityClock';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {ListRow} from '../../../components/ListRow';
import {OwnerRow} from '../../../components/OwnerRow';
import {Text} from '../../../components/Text';
import {usePlanText} from '../../../components/usePlanText';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {useLanguage} from '../../../i18n/useLanguage';
import {useIsOnline} from '../../../services/connectivity';
import {createStyles} from '../../../theme/createStyles';
import {formatDate} from '../../../utils/cityTime';

interface UpgradeCardProps {
  upgrade: AdminUpgrade;
  onRecordPayment: () => void;
  onDecline: () => void;
}

export function UpgradeCard({
  upgrade,
  onRecordPayment,
  onDecline,
}: UpgradeCardProps) {
  const {t} = useTranslation('billing');
  const styles = useStyles();
  const language = useLanguage();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const {
    business,
    business_plan: plan,
    business_paid_until: paidUntil,
    status,
  } = upgrade;
  const planText = usePlanText(plan, paidUntil);

  return (
    <Card padding="none">
      <ListRow
        leading={<VenuePhoto venue={business} size={48} />}
        title={business.name}
        subtitle={planText}
        value={formatDate(upgrade.created_at, 'dayMonth', language, timeZone)}
      />
      <Divider />
      {upgrade.owners.map(owner => (
        <OwnerRow key={owner.email} owner={owner} />
      ))}
      <View style={styles.details}>
        {Boolean(upgrade.note) && <Text selectable>{upgrade.note}</Text>}
        {status === 'declined' && (
          <Banner tone="warning" message={upgrade.decline_reason} />
        )}
        {status === 'confirmed' && (
          <Button
            label={t('admin.changeDate')}
            variant="secondary"
            disabled={!isOnline}
            onPress={onRecordPayment}
          />
        )}
        {status === 'pending' && (
          <ButtonRow>
            <Button
              label={t('admin.decline')}
              variant="secondary"
              onPress={onDecline}
            />
            <Button
              label={t('admin.recordPayment')}
              disabled={!isOnline}
              onPress={onRecordPayment}
            />
          </ButtonRow>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  details: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
}));
