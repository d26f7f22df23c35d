import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {MyBusiness} from '../api/myBusinesses';
import {BusinessBadges} from './BusinessBadges';
import {Text} from './Text';
import {VenuePhoto} from './VenuePhoto';
import {createStyles} from '../theme/createStyles';
import {useIsLayoutCompact} from '../theme/useIsLayoutCompact';
import {useIsTextLarge} from '../theme/useIsTextLarge';

interface BusinessHeadingProps {
  business: Pick<MyBusiness, 'name' | 'category' | 'cover' | 'status' | 'plan'>;
  /** A control at the end of the row. */
  action?: ReactNode;
}

export function BusinessHeading({business, action}: BusinessHeadingProps) {
  const styles = useStyles();
  const isCompact = useIsLayoutCompact();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.heading}>
      {!isTextLarge && <VenuePhoto venue={business} size={56} />}
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'section' : 'figure'}>
          {business.name}
        </Text>
        <BusinessBadges status={business.status} plan={business.plan} />
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1, gap: spacing.xs},
}));
