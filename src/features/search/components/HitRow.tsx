import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {SearchHit} from '../../../api/search';
import {LocationRow} from '../../../components/LocationRow';
import {TargetRow} from '../../../components/TargetRow';
import {useOpenTarget} from '../../../components/useOpenTarget';
import type {Coordinates} from '../../../platform/types';
import {ProductRow} from './ProductRow';

interface HitRowProps {
  hit: SearchHit;
  position: Coordinates | null;
  /** Called before the hit's screen opens. */
  onOpen: () => void;
}

function HitRowContent({hit, position, onOpen}: HitRowProps) {
  const navigation = useNavigation();
  const openTarget = useOpenTarget();

  function openHit() {
    onOpen();
    if (hit.type === 'product') {
      const {venue, kind, id} = hit.summary;
      navigation.navigate('Menu', {venueId: venue.id, kind, itemId: id});
    } else {
      openTarget(hit.type, hit.summary.id);
    }
  }

  switch (hit.type) {
    case 'product':
      return (
        <ProductRow
          product={hit.summary}
          position={position}
          onPress={openHit}
        />
      );
    case 'venue':
    case 'place':
      return <LocationRow target={hit} position={position} onPress={openHit} />;
    default:
      return <TargetRow target={hit} onPress={openHit} />;
  }
}

/** Memoised, because the list renders on every keystroke. */
export const HitRow = memo(HitRowContent);
