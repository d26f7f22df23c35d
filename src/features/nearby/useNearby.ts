import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {type NearbyFilters, useNearbyList, usePins} from '../../api/nearby';
import {usePosition} from '../../services/usePosition';
import {DEFAULT_FILTERS} from './filters';

export type NearbyState = ReturnType<typeof useNearby>;

/** The filters, the origin and the results that the map and the list share. */
export function useNearby() {
  const {status, position: devicePosition, requestPosition} = usePosition();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isCityCenterChosen, setIsCityCenterChosen] = useState(false);
  const position = isCityCenterChosen ? null : devicePosition;
  // Enabling a query again refetches it if it is stale, so a return to the tab refreshes it.
  const isEnabled = useIsFocused() && status !== 'locating';
  const request = {position, filters, isEnabled};

  return {
    positionStatus: status,
    /** `null` while the results are measured from the city centre. */
    position,
    filters,
    pinsQuery: usePins(request),
    listQuery: useNearbyList(request),
    changeFilters: (changes: Partial<NearbyFilters>) =>
      setFilters({...filters, ...changes}),
    showCityCenter: () => setIsCityCenterChosen(true),
    showOwnPosition: () => {
      setIsCityCenterChosen(false);
      requestPosition();
    },
  };
}
