import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../theme/createStyles';
import {contentVisuals, interestVisuals} from '../theme/visuals';
import {Photo} from './Photo';
import {Text} from './Text';

const BENEFITS = [
  {name: 'stamps', visual: contentVisuals.reward},
  {name: 'follow', visual: {...interestVisuals.desserts, icon: 'heart'}},
  {name: 'contest', visual: {...interestVisuals.nightlife, icon: 'trophy'}},
] as const;

export function MemberBenefits() {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({name, visual}) => (
        <View key={name} style={styles.row}>
          <Photo visual={visual} size={36} />
          <Text weight="semibold" style={styles.text}>
            {t(`benefits.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  list: {gap: spacing.md, paddingVertical: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
}));
