import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/client';
import type {EventSummary} from '../../../api/events';
import type {DeckCard} from '../../../api/feed';
import {FactLine} from '../../../components/FactLine';
import {useOpenStatus} from '../../../components/OpenStatus';
import {Text} from '../../../components/Text';
import {useEventText} from '../../../components/useEventText';
import {useFormatters} from '../../../i18n/useFormatters';
import type {Coordinates} from '../../../platform/types';
import {getDistanceMeters} from '../../../utils/distance';

interface DeckFactsProps {
  target: DeckCard['target'];
  position: Coordinates | null;
}

/** The two lines under a card's title: what and where it is, then when. */
export function DeckFacts({target: {type, summary}, position}: DeckFactsProps) {
  const {t} = useTranslation();
  if (type === 'event') {
    return <EventFacts event={summary} />;
  }
  return (
    <LocationFacts
      location={summary}
      label={
        type === 'venue'
          ? t(`categories.${summary.category}`)
          : t(`placeKinds.${summary.kind}`)
      }
      position={position}
    />
  );
}

function EventFacts({event}: {event: EventSummary}) {
  const {t} = useTranslation();
  const {shortSchedule} = useEventText(event);
  return (
    <>
      <FactLine
        isOnImage
        facts={[t(`eventTypes.${event.type}`), event.venue_name]}
      />
      <Text variant="caption" color="onImage" weight="semibold">
        {shortSchedule}
      </Text>
    </>
  );
}

interface LocationFactsProps {
  location: Schemas['VenueSummary'] | Schemas['PlaceSummary'];
  label: string;
  position: Coordinates | null;
}

function LocationFacts({location, label, position}: LocationFactsProps) {
  const {formatDistance} = useFormatters();
  const openStatus = useOpenStatus(location.opening_hours);
  const positionText = position
    ? formatDistance(getDistanceMeters(position, location))
    : location.district;

  return (
    <>
      <FactLine
        isOnImage
        ratingAverage={location.rating_average}
        facts={[label, positionText]}
      />
      {openStatus.state !== 'unknown' && (
        <Text variant="caption" color="onImage" weight="semibold">
          {openStatus.text}
        </Text>
      )}
    </>
  );
}
