import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import type {Advice} from '../useEmptyAdvice';

/** An empty or error state that leaves the map visible. */
export function AdviceCard({title, message, action}: Advice) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.xs},
  action: {marginTop: spacing.sm},
}));
