import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ModerationDecision} from '../../../api/moderation';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ReasonSheet} from '../../../components/ReasonSheet';
import {useToast} from '../../../components/Toast';
import {createStyles} from '../../../theme/createStyles';

const COMMON_REASONS = ['spam', 'offensive', 'misleading', 'privacy'] as const;

interface ReportDecisionProps {
  contentType: 'review' | 'story';
  /** The venue or place that the content belongs to. */
  name: string;
  /** One element per report. */
  reasonLabels: string[];
  onDecide: (decision: ModerationDecision) => Promise<void>;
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
  const showToast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);

  async function applyDecision(
    decision: ModerationDecision['decision'],
    note = '',
  ) {
    await onDecide({decision, note});
    showToast({message: t(`decided.${contentType}.${decision}`)});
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
