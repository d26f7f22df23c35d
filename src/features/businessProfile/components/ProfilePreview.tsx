import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {BusinessProfile} from '../../../api/businesses';
import {Card} from '../../../components/Card';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {LocationCard} from '../../../components/LocationCard';
import {OpenStatus} from '../../../components/OpenStatus';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useDirections} from '../../../components/useDirections';
import {WeeklyHours} from '../../../components/WeeklyHours';
import {createStyles} from '../../../theme/createStyles';
import {categoryVisuals} from '../../../theme/visuals';
import {formatPhoneNumber} from '../../../utils/phoneNumbers';
import {formatOverline} from '../../../utils/text';

/** The profile as the venue page presents it, for values that are unsaved or not yet listed. */
export function ProfilePreview({profile}: {profile: BusinessProfile}) {
  const {t} = useTranslation(['businessProfile', 'common']);
  const styles = useStyles();
  const openDirections = useDirections();
  const coordinates = {lat: profile.lat, lng: profile.lng};
  const visual = categoryVisuals[profile.category];
  const [cover, ...otherPhotos] = profile.photos;
  const overline = formatOverline(
    t(`common:categories.${profile.category}`),
    profile.district,
  );

  return (
    <>
      <Card padding="none">
        <Photo image={cover} visual={visual} style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="overline">{overline}</Text>
          <Text variant="figure">{profile.name}</Text>
          <OpenStatus hours={profile.opening_hours} variant="large" />
          {Boolean(profile.description) && (
            <Text color="textSecondary" style={styles.description}>
              {profile.description}
            </Text>
          )}
        </View>
        {otherPhotos.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.gallery}>
            {otherPhotos.map(photo => (
              <Photo key={photo.id} image={photo} visual={visual} size={64} />
            ))}
          </ScrollView>
        )}
      </Card>
      <LocationCard
        name={profile.name}
        address={profile.address}
        coordinates={coordinates}
        visual={visual}
        onPress={() => openDirections(coordinates)}
      />
      {Boolean(profile.phone || profile.messaging_number) && (
        <ListGroup>
          {Boolean(profile.phone) && (
            <ListRow
              icon="phone-outline"
              title={formatPhoneNumber(profile.phone)}
              subtitle={t('fields.phone')}
            />
          )}
          {Boolean(profile.messaging_number) && (
            <ListRow
              icon="whatsapp"
              title={formatPhoneNumber(profile.messaging_number)}
              subtitle={t('fields.messagingNumber')}
            />
          )}
        </ListGroup>
      )}
      <Card style={styles.hours}>
        <Text variant="cardTitle">{t('fields.hours')}</Text>
        <WeeklyHours hours={profile.opening_hours} />
      </Card>
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  cover: {aspectRatio: 16 / 9},
  texts: {gap: 2, padding: spacing.lg},
  description: {marginTop: spacing.sm},
  gallery: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  hours: {gap: spacing.md},
}));
