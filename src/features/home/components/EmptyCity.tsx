import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {CardFan} from '../../../components/CardFan';
import {Text} from '../../../components/Text';
import {useMemberAction} from '../../../services/useMemberAction';
import {createStyles} from '../../../theme/createStyles';
import {
  categoryVisuals,
  eventTypeVisuals,
  placeKindVisuals,
} from '../../../theme/visuals';

/** Home before the city has any content. */
export function EmptyCity() {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const registerBusiness = useMemberAction(() =>
    navigation.navigate('BusinessRegistration'),
  );

  return (
    <View style={styles.container}>
      <CardFan
        left={placeKindVisuals.park}
        center={categoryVisuals.cafe}
        right={eventTypeVisuals.concert}
      />
      <Text role="heading" variant="figure" align="center">
        {t('emptyCity.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('emptyCity.message')}
      </Text>
      <Button
        icon="storefront-plus-outline"
        label={t('emptyCity.register')}
        onPress={() => registerBusiness()}
        style={styles.action}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
  action: {marginTop: spacing.sm},
}));
