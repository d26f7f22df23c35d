import {View} from 'react-native';
import {Skeleton, SkeletonList} from '../../../components/Skeleton';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {CARD_HEIGHT} from './SwipeCard';

const STORY_COUNT = 5;
const STORY_SIZE = 66;

export function HomeSkeleton() {
  const styles = useStyles();
  const {radii} = useTheme();
  return (
    <View style={styles.skeleton}>
      <View style={styles.stories}>
        {Array.from({length: STORY_COUNT}, (_, index) => (
          <Skeleton
            key={index}
            width={STORY_SIZE}
            height={STORY_SIZE}
            radius={radii.pill}
          />
        ))}
      </View>
      <Skeleton width="40%" height={22} />
      <Skeleton height={CARD_HEIGHT} radius={radii.hero} />
      <Skeleton width="30%" height={22} />
      <SkeletonList rowCount={1} />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  skeleton: {gap: spacing.lg, paddingHorizontal: spacing.gutter},
  stories: {
    flexDirection: 'row',
    gap: spacing.lg,
    marginRight: -spacing.gutter,
    marginBottom: spacing.lg,
    overflow: 'hidden',
  },
}));
