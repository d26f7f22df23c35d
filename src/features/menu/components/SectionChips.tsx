import {type ComponentRef, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {createStyles} from '../../../theme/createStyles';

const PREVIOUS_CHIP_VISIBLE_WIDTH = 56;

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
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  action: {paddingLeft: spacing.sm, paddingRight: spacing.gutter},
}));
