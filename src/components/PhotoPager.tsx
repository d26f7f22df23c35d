import {type ReactElement, useEffect, useRef, useState} from 'react';
import {FlatList, type LayoutRectangle, StyleSheet, View} from 'react-native';
import type {Schemas} from '../api/client';
import type {Size} from './photoZoom';

type Image = Schemas['Image'];

interface PhotoPagerProps {
  photos: readonly Image[];
  /** The visible page. Changing it scrolls to that page. */
  index: number;
  onIndexChange: (index: number) => void;
  isSwipeEnabled?: boolean;
  renderPhoto: (photo: Image, index: number, pageSize: Size) => ReactElement;
}

/** Fills its parent with one swipeable page per photo. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  isSwipeEnabled = true,
  renderPhoto,
}: PhotoPagerProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const listRef = useRef<FlatList<Image>>(null);
  const scrolledIndexRef = useRef(index);
  const {width = 0, height = 0} = layout ?? {};

  useEffect(() => {
    if (scrolledIndexRef.current !== index) {
      scrolledIndexRef.current = index;
      listRef.current?.scrollToIndex({index, animated: false});
    }
  }, [index]);

  function trackOffset(offset: number) {
    const nearestIndex = Math.round(offset / width);
    if (nearestIndex !== scrolledIndexRef.current && photos[nearestIndex]) {
      scrolledIndexRef.current = nearestIndex;
      onIndexChange(nearestIndex);
    }
  }

  return (
    <View
      style={styles.pager}
      onLayout={({nativeEvent}) => {
        // A screen under the top one can report a width of 0.
        if (nativeEvent.layout.width > 0) {
          setLayout(nativeEvent.layout);
        }
      }}>
      {width > 0 && (
        <FlatList
          key={width}
          ref={listRef}
          horizontal
          pagingEnabled
          scrollEnabled={isSwipeEnabled}
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={photo => photo.id}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_photos, pageIndex) => ({
            index: pageIndex,
            length: width,
            offset: width * pageIndex,
          })}
          scrollEventThrottle={32}
          onScroll={event => trackOffset(event.nativeEvent.contentOffset.x)}
          renderItem={page => (
            <View style={{width, height}}>
              {renderPhoto(page.item, page.index, {width, height})}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({pager: {flex: 1}});
