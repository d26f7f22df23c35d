import {View} from 'react-native';
import type {MyBusiness} from '../../../api/myBusinesses';
import {BusinessBadges} from '../../../components/BusinessBadges';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {createStyles} from '../../../theme/createStyles';

export function BusinessHeading({business}: {business: MyBusiness}) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <VenuePhoto venue={business} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="figure">
          {business.name}
        </Text>
        <BusinessBadges status={business.status} plan={business.plan} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1, gap: spacing.xs},
}));
