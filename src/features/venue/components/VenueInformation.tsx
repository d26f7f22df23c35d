import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {VenueDetail} from '../../../api/venues';
import {Card} from '../../../components/Card';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {LocationCard} from '../../../components/LocationCard';
import {SectionHeader} from '../../../components/SectionHeader';
import {useDirections} from '../../../components/useDirections';
import {WeeklyHours} from '../../../components/WeeklyHours';
import {createStyles} from '../../../theme/createStyles';
import {categoryVisuals} from '../../../theme/visuals';
import {formatPhoneNumber} from '../../../utils/phoneNumbers';
import {useVenueContact} from '../useVenueContact';

/** The weekly hours, the address and the contact numbers. */
export function VenueInformation({venue}: {venue: VenueDetail}) {
  const {t} = useTranslation('venue');
  const styles = useStyles();
  const openDirections = useDirections();
  const {callVenue, messageVenue} = useVenueContact(venue);

  return (
    <>
      <View style={styles.section}>
        <SectionHeader title={t('hours')} />
        <Card>
          <WeeklyHours hours={venue.opening_hours} />
        </Card>
      </View>
      <View style={styles.section}>
        <SectionHeader title={t('contact')} />
        <LocationCard
          name={venue.name}
          address={[venue.address, venue.district].filter(Boolean).join(', ')}
          coordinates={venue}
          visual={categoryVisuals[venue.category]}
          onPress={() => openDirections(venue, venue.id)}
        />
        {Boolean(venue.phone || venue.messaging_number) && (
          <ListGroup>
            {Boolean(venue.phone) && (
              <ListRow
                icon="phone-outline"
                title={formatPhoneNumber(venue.phone)}
                subtitle={t('phone')}
                onPress={callVenue}
              />
            )}
            {Boolean(venue.messaging_number) && (
              <ListRow
                icon="message-text-outline"
                title={formatPhoneNumber(venue.messaging_number)}
                subtitle={t('messaging')}
                onPress={messageVenue}
              />
            )}
          </ListGroup>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.md},
}));
