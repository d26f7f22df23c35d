import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MyBusiness} from '../api/myBusinesses';
import type {Tone} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {Badge} from './Badge';
import type {IconName} from './Icon';

export const businessStatusVisuals: Record<
  MyBusiness['status'],
  {tone: Tone; icon: IconName}
> = {
  pending: {tone: 'accent', icon: 'timer-sand'},
  approved: {tone: 'success', icon: 'check-circle'},
  rejected: {tone: 'warning', icon: 'close-circle-outline'},
  suspended: {tone: 'warning', icon: 'pause-circle-outline'},
};

/** A business's listing status and its plan. */
export function BusinessBadges({
  status,
  plan,
}: Pick<MyBusiness, 'status' | 'plan'>) {
  const {t} = useTranslation(['businessConsole', 'billing']);
  const styles = useStyles();
  return (
    <View style={styles.badges}>
      <Badge
        label={t(`statuses.${status}`)}
        {...businessStatusVisuals[status]}
      />
      <Badge
        label={t(`billing:plans.${plan}`)}
        tone={plan === 'free' ? 'neutral' : 'reward'}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
}));
