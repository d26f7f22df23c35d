import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PledgeSeason} from '../api/contestPledges';
import {useCityDates} from '../api/useCityDates';
import {createStyles} from '../theme/createStyles';
import {Badge} from './Badge';
import {Text} from './Text';

const phaseTones = {
  draft: 'neutral',
  scheduled: 'accent',
  live: 'success',
  ended: 'neutral',
} as const;

interface SeasonHeadingProps {
  season: PledgeSeason;
  /** Replaces the name of the season's phase. */
  phaseLabel?: string;
}

/** A contest season's phase, title and dates, for the consoles. */
export function SeasonHeading({season, phaseLabel}: SeasonHeadingProps) {
  const {t} = useTranslation('contest');
  const styles = useStyles();
  const {formatDateTime} = useCityDates();
  return (
    <View style={styles.heading}>
      <Badge
        tone={phaseTones[season.phase]}
        label={phaseLabel ?? t(`phases.${season.phase}`)}
      />
      <Text variant="section">{season.title}</Text>
      <Text variant="caption" color="textSecondary">
        {`${formatDateTime(season.starts_at)} – ${formatDateTime(season.ends_at)}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({heading: {gap: spacing.xs}}));
