import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {isTransientError} from '../../../services/ApiError';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import type {BusinessCategory} from '../../../theme/visuals';
import type {ScanOutcome} from '../scanOutcome';
import type {Cashier} from '../useCashier';
import {OutcomeHeading} from './OutcomeHeading';
import {Receipt} from './Receipt';
import {Refusal} from './Refusal';
import {VoucherSummary} from './VoucherSummary';

interface OutcomePanelProps {
  outcome: ScanOutcome;
  cashier: Cashier;
  category: BusinessCategory;
}

export function OutcomePanel({outcome, cashier, category}: OutcomePanelProps) {
  const {t} = useTranslation(['cashier', 'common']);
  const nextAction = {label: t('scanNext'), onPress: cashier.clearOutcome};
  const cancelAction = {
    label: t('common:actions.cancel'),
    onPress: cashier.clearOutcome,
  };
  const undoAction = {
    label: t('common:actions.undo'),
    icon: 'undo',
    onPress: cashier.undoLastStamp,
  } as const;

  switch (outcome.type) {
    case 'checking':
      return <Progress />;
    case 'stamped':
    case 'undone':
      return (
        <>
          <Receipt
            receipt={outcome.receipt}
            isUndone={outcome.type === 'undone'}
            category={category}
          />
          <Actions
            primary={nextAction}
            secondary={cashier.undoableStamp ? undoAction : undefined}
          />
        </>
      );
    case 'validVoucher':
      return (
        <>
          <VoucherSummary voucher={outcome.voucher} />
          <Actions
            primary={{
              label: t('voucher.collect'),
              variant: 'reward',
              onPress: () => cashier.confirmVoucher(outcome.voucher.code),
            }}
            secondary={cancelAction}
          />
        </>
      );
    case 'collectedVoucher':
      return (
        <>
          <VoucherSummary voucher={outcome.voucher} />
          <Actions primary={nextAction} />
        </>
      );
    case 'foreignCode':
      return (
        <>
          <OutcomeHeading
            icon="qrcode-remove"
            tone="warning"
            title={t('refusals.foreign')}
            message={t('refusals.foreignMessage')}
          />
          <Actions primary={nextAction} />
        </>
      );
    case 'noProgram':
      return (
        <>
          <OutcomeHeading
            icon="pause-circle-outline"
            tone="warning"
            title={t('refusals.other')}
            message={t('noProgram')}
          />
          <Actions primary={nextAction} />
        </>
      );
    case 'failed':
      return (
        <>
          <Refusal error={outcome.error} />
          {isTransientError(outcome.error) ? (
            <Actions
              primary={{
                label: t('common:actions.retry'),
                onPress: outcome.retry,
              }}
              secondary={cancelAction}
            />
          ) : (
            <Actions primary={nextAction} />
          )}
        </>
      );
  }
}

function Progress() {
  const {t} = useTranslation('cashier');
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="cardTitle">{t('checking')}</Text>
    </View>
  );
}

function Actions({
  primary,
  secondary,
}: {
  primary: ButtonProps;
  secondary?: ButtonProps;
}) {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {secondary && (
        <Button
          variant="secondary"
          {...secondary}
          style={styles.secondaryAction}
        />
      )}
      <Button {...primary} style={styles.primaryAction} />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  progress: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  secondaryAction: {flexGrow: 1},
  primaryAction: {flexGrow: 8},
}));
