import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {WeeklyPick} from '../../../api/weeklyPicks';
import {Badge} from '../../../components/Badge';
import {FavouriteButton} from '../../../components/FavouriteButton';
import {SectionHeader} from '../../../components/SectionHeader';
import {TargetRow} from '../../../components/TargetRow';
import {createStyles} from '../../../theme/createStyles';
import {interestVisuals} from '../../../theme/visuals';

interface PickSectionProps {
  title: string;
  picks: WeeklyPick[];
}

export function PickSection({title, picks}: PickSectionProps) {
  const {t} = useTranslation(['weeklyPicks', 'common']);
  const styles = useStyles();
  if (picks.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {picks.map(({target, interest, is_pinned}) => (
        <TargetRow
          key={target.summary.id}
          target={target}
          action={<FavouriteButton target={target} />}
          style={is_pinned && styles.pinnedRow}>
          {interest && (
            <Badge
              icon={interestVisuals[interest].icon}
              label={t('interestReason', {
                interest: t(`common:interests.${interest}`),
              })}
            />
          )}
        </TargetRow>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  section: {gap: spacing.md, marginTop: spacing.sm},
  pinnedRow: {borderColor: colors.accent},
}));
