import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  type Pledge,
  type PledgeSeason,
  useCreatePledge,
  useWithdrawPledge,
} from '../../../api/contestPledges';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {FigureRow} from '../../../components/FigureRow';
import {IconTile} from '../../../components/IconTile';
import {PledgeSheet} from '../../../components/PledgeSheet';
import {SeasonHeading} from '../../../components/SeasonHeading';
import {Text} from '../../../components/Text';
import {useConfirmWithdrawal} from '../../../components/useConfirmWithdrawal';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {createId} from '../../../utils/ids';

interface PledgeSeasonCardProps {
  season: PledgeSeason;
  venue: Pledge['venue'];
  isListed: boolean;
}

export function PledgeSeasonCard({
  season,
  venue,
  isListed,
}: PledgeSeasonCardProps) {
  const {t} = useTranslation('contestPledges');
  const styles = useStyles();
  const createPledge = useCreatePledge();
  const [isPledging, setIsPledging] = useState(false);
  const canPledge =
    season.phase !== 'ended' &&
    season.pledges.every(pledge => pledge.is_withdrawn);

  return (
    <Card style={styles.card}>
      <SeasonHeading
        season={season}
        phaseLabel={season.phase === 'draft' ? t('upcoming') : undefined}
      />
      {season.pledges.map(pledge => (
        <PledgeSummary key={pledge.id} season={season} pledge={pledge} />
      ))}
      {canPledge && (
        <Button
          icon="gift-outline"
          label={t('pledge')}
          disabled={!isListed}
          onPress={() => setIsPledging(true)}
        />
      )}
      {isPledging && (
        <PledgeSheet
          subtitle={season.title}
          hint={t('form.hint')}
          onSubmit={reward =>
            createPledge({id: createId(), seasonId: season.id, reward, venue})
          }
          onClose={() => setIsPledging(false)}
        />
      )}
    </Card>
  );
}

function PledgeSummary({
  season,
  pledge,
}: {
  season: PledgeSeason;
  pledge: Pledge;
}) {
  const {t} = useTranslation('contestPledges');
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const confirmWithdrawal = useConfirmWithdrawal();
  const withdrawPledge = useWithdrawPledge();
  const {id, reward, venue} = pledge;

  async function handleWithdraw() {
    if (await confirmWithdrawal(reward)) {
      await withdrawPledge({id, reward, venue, seasonId: season.id});
    }
  }

  return (
    <>
      <Divider />
      <View style={styles.row}>
        <IconTile icon="gift" tone="reward" />
        <Text variant="cardTitle" style={styles.reward}>
          {reward}
        </Text>
        {pledge.is_withdrawn && <Badge label={t('withdrawn')} />}
        {!pledge.is_withdrawn && season.phase !== 'ended' && (
          <Button
            size="small"
            variant="plainDestructive"
            label={t('withdraw.action')}
            onPress={handleWithdraw}
          />
        )}
      </View>
      {(season.phase === 'live' || season.phase === 'ended') && (
        <FigureRow
          figures={[
            {value: formatNumber(pledge.issued_count), label: t('issued')},
            {
              value: formatNumber(pledge.collected_count),
              label: t('collected'),
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  reward: {flexGrow: 1, flexShrink: 1, flexBasis: 110},
}));
