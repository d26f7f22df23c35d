import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Voucher} from '../api/passport';
import {useCityDates} from '../api/useCityDates';
import {createStyles} from '../theme/createStyles';
import {buildQrValue, formatLoyaltyCode} from '../utils/loyaltyCodes';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {QrCode} from './QrCode';
import {Text} from './Text';
import {VenuePhoto} from './VenuePhoto';

/** A voucher that the server has not issued yet has only its reward, source and venue. */
export type TicketVoucher = Pick<Voucher, 'reward' | 'source' | 'venue'> &
  Partial<Voucher>;

export function VoucherTicket({voucher}: {voucher: TicketVoucher}) {
  const {t} = useTranslation('stamps');
  const styles = useStyles();
  return (
    <Card variant="reward" padding="none">
      <View style={styles.header}>
        <VenuePhoto venue={voucher.venue} size={56} />
        <View style={styles.titles}>
          <Text variant="overline" color="reward">
            {t(`voucher.source.${voucher.source}`)}
          </Text>
          <Text role="heading" variant="section">
            {voucher.reward}
          </Text>
          <Text variant="caption" color="textSecondary">
            {voucher.venue.name}
          </Text>
        </View>
      </View>
      <View style={styles.perforation} />
      <TicketBody voucher={voucher} />
    </Card>
  );
}

function TicketBody({voucher}: {voucher: TicketVoucher}) {
  const {t} = useTranslation('stamps');
  const styles = useStyles();
  const {formatDateTime} = useCityDates();

  if (voucher.collected_at) {
    return (
      <EmptyState
        icon="check-decagram"
        tone="success"
        title={t('voucher.collected')}
        message={t('voucher.collectedAt', {
          time: formatDateTime(voucher.collected_at),
        })}
      />
    );
  }
  if (!voucher.code) {
    return (
      <EmptyState
        icon="timer-sand"
        tone="warning"
        title={t('voucher.pending')}
        message={t('voucher.pendingMessage')}
      />
    );
  }
  const code = {kind: 'voucher', value: voucher.code} as const;
  return (
    <View style={styles.body}>
      <QrCode value={buildQrValue(code)} label={t('voucher.qrLabel')} />
      <View>
        <Text variant="overline" align="center">
          {t('voucher.code')}
        </Text>
        <Text
          selectable
          testID="voucher-code"
          variant="figure"
          align="center"
          style={styles.code}>
          {formatLoyaltyCode(code)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('voucher.instruction', {venue: voucher.venue.name})}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({spacing, tones}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  titles: {flex: 1},
  // iOS draws a dashed border only when all four sides have one.
  perforation: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.reward.border,
  },
  body: {alignItems: 'center', gap: spacing.md, padding: spacing.xl},
  code: {letterSpacing: 2},
}));
