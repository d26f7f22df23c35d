import {useEffect, useRef, useState} from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {Pressable} from './Pressable';
import {Text} from './Text';

/** How much of the earlier tabs stays in view before the selected one. */
const LEADING_SPACE = 160;

interface TabStripProps<Value> {
  options: readonly {value: Value; label: string; count?: number | string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that span the screen's width and scroll sideways. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: TabStripProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedOffset - LEADING_SPACE, 0),
    });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({nativeEvent: {layout}}) =>
              setOffsets(current => ({...current, [option.value]: layout.x}))
            }
            style={styles.tab}>
            <Text
              variant="label"
              color={isSelected ? 'accent' : 'textSecondary'}>
              {option.count === undefined
                ? option.label
                : `${option.label} ${option.count}`}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors, sizes, spacing}) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  content: {paddingHorizontal: spacing.gutter / 2},
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter / 2,
  },
  indicator: {
    position: 'absolute',
    left: spacing.gutter / 2,
    right: spacing.gutter / 2,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
