import {type ComponentRef, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {usePlatform} from '../../../platform/PlatformContext';
import {applyOpacity} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';

const PREVIOUS_CHIP_VISIBLE_WIDTH = 56;
const FADE_WIDTH = 20;

interface SectionChipsProps {
  headings: readonly {groupId: string; title: string}[];
  selectedGroupId?: string;
  onSelect: (groupId: string) => void;
  /** Fixed at the end of the row. */
  action?: ReactNode;
}

/** Keeps the selected chip in view as the menu scrolls. */
export function SectionChips({
  headings,
  selectedGroupId = '',
  onSelect,
  action,
}: SectionChipsProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {Gradient} = usePlatform();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetsRef = useRef(new Map<string, number>());

  useEffect(() => {
    const offset = offsetsRef.current.get(selectedGroupId) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(offset - PREVIOUS_CHIP_VISIBLE_WIDTH, 0),
    });
  }, [selectedGroupId]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {headings.map(({groupId, title}) => (
          <View
            key={groupId}
            onLayout={({nativeEvent}) =>
              offsetsRef.current.set(groupId, nativeEvent.layout.x)
            }>
            <Chip
              role="radio"
              label={title}
              isSelected={groupId === selectedGroupId}
              onPress={() => onSelect(groupId)}
            />
          </View>
        ))}
      </ScrollView>
      {action ? (
        <View style={styles.action}>
          <Gradient
            colors={[applyOpacity(colors.background, 0), colors.background]}
            start={{x: 0, y: 0}}
            end={{x: 1, y: 0}}
            style={styles.fade}
          />
          {action}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  // Softens the edge at which the chips scroll out of view.
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -FADE_WIDTH,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
}));
