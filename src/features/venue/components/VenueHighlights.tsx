import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCityClock} from '../../../api/useCityClock';
import type {VenueDetail} from '../../../api/venues';
import {CampaignRow} from '../../../components/CampaignRow';
import {EventRow} from '../../../components/EventRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {StampCardTile} from '../../../components/StampCardTile';
import {createStyles} from '../../../theme/createStyles';
import {MenuLinks} from './MenuLinks';

/** The venue's stamp cards, further menus, campaigns and upcoming events. */
export function VenueHighlights({venue}: {venue: VenueDetail}) {
  const {t} = useTranslation('venue');
  const styles = useStyles();
  const navigation = useNavigation();
  const {date: today} = useCityClock();
  // A cached page can outlive a campaign's last day.
  const campaigns = venue.campaigns.filter(({last_day}) => today <= last_day);

  return (
    <>
      {venue.stamp_offers.map(offer => (
        <StampCardTile
          key={offer.program_id}
          title={offer.program_name}
          card={offer}
          category={venue.category}
          variant="reward"
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Passport'}, {pop: true})
          }
        />
      ))}
      <MenuLinks venue={venue} />
      {campaigns.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('campaigns')} />
          {campaigns.map(campaign => (
            <CampaignRow key={campaign.id} campaign={campaign} isVenueHidden />
          ))}
        </View>
      )}
      {venue.events.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('events')} />
          {venue.events.map(event => (
            <EventRow key={event.id} event={event} />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.md},
}));
