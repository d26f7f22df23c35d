import {Skeleton, SkeletonList} from '../../../components/Skeleton';
import {createStyles} from '../../../theme/createStyles';

/** A day's heading and its events. */
export function AgendaSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Skeleton width={120} height={16} style={styles.heading} />
      <SkeletonList />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {alignSelf: 'center', marginVertical: spacing.md},
}));
