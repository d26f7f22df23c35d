import {useWindowDimensions, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {createStyles} from '../theme/createStyles';
import {Text} from './Text';

const MIN_FIGURE_WIDTH = 72;

export interface Figure {
  value: string;
  label: string;
  color?: ColorName;
}

/** Two or three labelled figures in equal columns, inside a card. Large text wraps them. */
export function FigureRow({figures}: {figures: readonly Figure[]}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {figures.map(({value, label, color}) => (
        <View
          key={label}
          accessible
          style={[styles.figure, {flexBasis: MIN_FIGURE_WIDTH * fontScale}]}>
          <Text variant="figure" color={color}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  figure: {flexGrow: 1},
}));
