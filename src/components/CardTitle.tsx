import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {Text} from './Text';

const LINE_COUNT = 2;

/** The title of a row or a card. Larger text gets more lines, so that it shows as much. */
export function CardTitle({children}: {children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Text variant="cardTitle" numberOfLines={Math.ceil(LINE_COUNT * fontScale)}>
      {children}
    </Text>
  );
}
