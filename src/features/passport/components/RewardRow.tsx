import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Passport, PassportCard, Voucher} from '../../../api/passport';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {createStyles} from '../../../theme/createStyles';
import {useRedeemAction} from '../useRedeemAction';

/** With less room than this, the row wraps. */
const MIN_TEXT_WIDTH = 90;

interface RewardListProps {
  passport: Passport;
  fullCards: PassportCard[];
}

/** Full cards to redeem, queued redemptions and vouchers to show at the till. */
export function RewardList({passport, fullCards}: RewardListProps) {
  const navigation = useNavigation();
  const redeemAndOpen = useRedeemAction();
  const openVoucher = (voucherId: string) =>
    navigation.navigate('Voucher', {voucherId});

  return (
    <>
      {fullCards.map(card => (
        <RewardRow
          key={card.id}
          item={card}
          action="redeem"
          onPress={() => redeemAndOpen(card)}
        />
      ))}
      {passport.pendingRedemptions?.map(card => (
        <RewardRow
          key={card.id}
          item={card}
          isPending
          action="show"
          onPress={() => openVoucher(card.id)}
        />
      ))}
      {passport.vouchers.map(voucher => (
        <RewardRow
          key={voucher.id}
          item={voucher}
          action="show"
          onPress={() => openVoucher(voucher.id)}
        />
      ))}
    </>
  );
}

interface RewardRowProps {
  item: Pick<Voucher, 'reward' | 'venue'>;
  action: 'redeem' | 'show';
  isPending?: boolean;
  onPress: () => void;
}

function RewardRow({
  item: {reward, venue},
  action,
  isPending = false,
  onPress,
}: RewardRowProps) {
  const {t} = useTranslation('passport');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Card variant="reward" padding="compact" style={styles.row}>
      <VenuePhoto venue={venue} />
      <View style={[styles.texts, {minWidth: MIN_TEXT_WIDTH * fontScale}]}>
        <Text variant="cardTitle">{reward}</Text>
        <Text variant="caption" color={isPending ? 'warning' : 'textSecondary'}>
          {t(isPending ? 'rewards.pending' : 'rewards.ready', {
            venue: venue.name,
          })}
        </Text>
      </View>
      <Button
        size="small"
        variant={isPending ? 'secondary' : 'reward'}
        icon={action === 'show' && !isPending ? 'qrcode' : undefined}
        label={t(`rewards.${action}`)}
        aria-label={t(`rewards.${action}Label`, {reward})}
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
}));
