import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LiveSeason} from '../../../api/contest';
import {useCityDates} from '../../../api/useCityDates';
import {Icon, type IconName} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {createStyles} from '../../../theme/createStyles';

export function SeasonRewards({season}: {season: LiveSeason}) {
  const {t} = useTranslation('contest');
  const navigation = useNavigation();
  return (
    <ListGroup title={t('rewardsTitle')}>
      {season.rewards.map(({id, reward, venue}) => (
        <ListRow
          key={id}
          leading={<VenuePhoto venue={venue} />}
          title={reward}
          subtitle={venue.name}
          onPress={() => navigation.navigate('Venue', {venueId: venue.id})}
        />
      ))}
    </ListGroup>
  );
}

export function SeasonRules({season}: {season: LiveSeason}) {
  const {t} = useTranslation('contest');
  const styles = useStyles();
  const {formatDateTime} = useCityDates();
  return (
    <ListGroup title={t('rules.title')}>
      <View style={styles.rules}>
        <Rule icon="numeric-1-circle-outline" text={t('rules.entry')} />
        <Rule icon="trophy-outline" text={t('rules.reward')} />
        <Rule icon="ticket-outline" text={t('rules.voucher')} />
        <Rule
          icon="clock-outline"
          text={t('rules.end', {time: formatDateTime(season.ends_at)})}
        />
        <Rule icon="account-cancel-outline" text={t('rules.editors')} />
        {Boolean(season.rules) && (
          <Rule icon="information-outline" text={season.rules} />
        )}
      </View>
    </ListGroup>
  );
}

function Rule({icon, text}: {icon: IconName; text: string}) {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <Icon name={icon} color="accent" />
      <Text style={styles.ruleText}>{text}</Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  rules: {gap: spacing.md, padding: spacing.lg},
  rule: {flexDirection: 'row', gap: spacing.md},
  ruleText: {flex: 1},
}));
