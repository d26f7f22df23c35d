import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {createStyles} from '../../../theme/createStyles';
import type {RewardRowData} from '../passportRows';
import {useRedeemAction} from '../useRedeemAction';

/** With less room than this, the row wraps. */
const MIN_TEXT_WIDTH = 90;

/** A full card to redeem, a queued redemption or a voucher to show at the till. */
export function RewardRow({row}: {row: RewardRowData}) {
  const {t} = useTranslation('passport');
  const styles = useStyles();
  const navigation = useNavigation();
  const redeemAndOpen = useRedeemAction();
  const {fontScale} = useWindowDimensions();
  const {id, reward, venue} = row.item;
  const isPending = row.kind === 'pendingRedemption';
  const action = row.kind === 'fullCard' ? 'redeem' : 'show';

  const openReward = () =>
    row.kind === 'fullCard'
      ? redeemAndOpen(row.item)
      : navigation.navigate('Voucher', {voucherId: id});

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
        icon={row.kind === 'voucher' ? 'qrcode' : undefined}
        label={t(`rewards.${action}`)}
        aria-label={t(`rewards.${action}Label`, {reward})}
        onPress={openReward}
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
