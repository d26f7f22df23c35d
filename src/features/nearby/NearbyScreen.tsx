import {useState} from 'react';

import {useCity} from '../../api/city';
import {QueryStateScreen} from '../../components/QueryStateScreen';
import {usePlatform} from '../../platform/PlatformContext';
import {ListLayout} from './components/ListLayout';
import {MapLayout} from './components/MapLayout';
import {useNearby} from './useNearby';

export function NearbyScreen() {
  const {isMapAvailable} = usePlatform();
  const cityQuery = useCity();
  const nearby = useNearby();
  const [isMapShown, setIsMapShown] = useState(isMapAvailable);
  const city = cityQuery.data;

  if (!city) {
    return <QueryStateScreen query={cityQuery} />;
  }
  return isMapShown ? (
    <MapLayout
      city={city}
      nearby={nearby}
      onShowList={() => setIsMapShown(false)}
    />
  ) : (
    <ListLayout
      city={city}
      nearby={nearby}
      onShowMap={isMapAvailable ? () => setIsMapShown(true) : undefined}
    />
  );
}
