import {useNavigation} from '@react-navigation/native';
import type {TargetType} from '../api/targets';

/** Returns a function that opens the detail screen of a target. */
export function useOpenTarget(): (type: TargetType, id: string) => void {
  const navigation = useNavigation();
  return (type, id) => {
    switch (type) {
      case 'venue':
        return navigation.navigate('Venue', {venueId: id});
      case 'place':
        return navigation.navigate('Place', {placeId: id});
      case 'event':
        return navigation.navigate('Event', {eventId: id});
      case 'campaign':
        return navigation.navigate('Campaign', {campaignId: id});
      case 'guide':
        return navigation.navigate('Guide', {guideId: id});
    }
  };
}
