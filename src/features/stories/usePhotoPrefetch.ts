import {useEffect} from 'react';
import {Image} from 'react-native';

/** Downloads `url` into the image cache. */
export function usePhotoPrefetch(url: string | undefined): void {
  useEffect(() => {
    if (url) {
      // After a failure, the slide requests the photo itself and shows its own error.
      Image.prefetch(url).catch(() => undefined);
    }
  }, [url]);
}
