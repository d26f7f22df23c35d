import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ModerationDecision} from '../../../api/moderation';
import type {DeliveryListener} from '../../../api/queuedWrites';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ReasonSheet} from '../../../components/ReasonSheet';
import {useDeliveryToast} from '../../../components/useDeliveryToast';
import {createStyles} from '../../../theme/createStyles';

const COMMON_REASONS = ['spam', 'offensive', 'misleading', 'privacy'] as const;

interface ReportDecisionProps {
  contentType: 'review' | 'story';
  /** The venue or place that the content belongs to. */
  name: string;
  /** One element per report. */
  reasonLabels: string[];
  onDecide: (
    decision: ModerationDecision,
    onDelivery: DeliveryListener,
  ) => Promise<void>;
}

/** Why the content was reported, and the buttons that decide on it. */
export function ReportDecision({
  contentType,
  name,
  reasonLabels,
  onDecide,
}: ReportDecisionProps) {
  const {t} = useTranslation('moderation');
  const styles = useStyles();
  const deliveryListeners = {
    keep: useDeliveryToast(t(`decided.${contentType}.keep`)),
    remove: useDeliveryToast(t(`decided.${contentType}.remove`)),
  };
  const [isRemoving, setIsRemoving] = useState(false);

  function applyDecision(decision: ModerationDecision['decision'], note = '') {
    return onDecide({decision, note}, deliveryListeners[decision]);
  }

  function formatReason(label: string): string {
    const reportCount = reasonLabels.filter(entry => entry === label).length;
    return reportCount > 1 ? `${label} × ${reportCount}` : label;
  }

  return (
    <>
      <View style={styles.reasons}>
        {[...new Set(reasonLabels)].map(label => (
          <Badge
            key={label}
            label={formatReason(label)}
            icon="flag-outline"
            tone="warning"
          />
        ))}
        {reasonLabels.length === 0 && (
          <Badge label={t('reposted')} icon="pencil-outline" tone="warning" />
        )}
      </View>
      <ButtonRow>
        <Button
          label={t('remove')}
          icon="trash-can-outline"
          variant="secondary"
          onPress={() => setIsRemoving(true)}
        />
        <Button
          label={t('keep')}
          icon="check"
          onPress={() => applyDecision('keep')}
        />
      </ButtonRow>
      {isRemoving && (
        <ReasonSheet
          title={t(`removeTitles.${contentType}`)}
          subtitle={name}
          hint={t('reasonHint')}
          suggestions={COMMON_REASONS.map(key => t(`commonReasons.${key}`))}
          submitLabel={t('remove')}
          onSubmit={reason => applyDecision('remove', reason)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  reasons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
