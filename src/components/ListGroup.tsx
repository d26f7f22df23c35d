import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Card} from './Card';
import {Divider} from './Divider';
import {Text} from './Text';

interface ListGroupProps {
  children: ReactNode;
  title?: string;
  /** An explanation below the rows. */
  footnote?: string;
}

/** A card of `ListRow` and `SwitchRow` children with dividers between them. */
export function ListGroup({children, title, footnote}: ListGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <Text role="heading" variant="overline" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card padding="none">
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </>
        ))}
      </Card>
      {Boolean(footnote) && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  group: {gap: spacing.sm},
  caption: {paddingHorizontal: spacing.xs},
  divider: {marginLeft: spacing.lg},
}));
