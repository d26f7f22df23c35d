import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {PledgeSeason} from '../api/contestPledges';
import {useCityDates} from '../api/useCityDates';
import {createStyles} from '../theme/createStyles';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {formatNonBreaking} from '../utils/text';
import {Badge} from './Badge';
import {IconTile} from './IconTile';
import {Text} from './Text';

const MIN_TEXT_WIDTH = 160;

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
  const isTextLarge = useIsTextLarge();
  const {fontScale} = useWindowDimensions();
  const {formatDateTime} = useCityDates();
  // No-break spaces leave the dash as the only point where the line wraps.
  const periodText = [season.starts_at, season.ends_at]
    .map(instant => formatNonBreaking(formatDateTime(instant)))
    .join(' – ');
  return (
    <View style={styles.heading}>
      {!isTextLarge && (
        <IconTile
          icon="trophy"
          tone={season.phase === 'live' ? 'reward' : 'neutral'}
          size={48}
        />
      )}
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <Badge
          tone={phaseTones[season.phase]}
          label={phaseLabel ?? t(`phases.${season.phase}`)}
        />
        <Text variant="section">{season.title}</Text>
        <Text variant="caption" color="textSecondary">
          {periodText}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  texts: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
}));
