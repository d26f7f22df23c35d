import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CursorQueryResult} from '../api/useCursorQuery';
import {CursorList} from './CursorList';
import {EmptyState} from './EmptyState';
import {FilterChips} from './FilterChips';
import type {IconName} from './Icon';
import {Screen} from './Screen';
import {useDiscoverAction} from './useDiscoverAction';

interface FilteredListScreenProps<Item, Value extends string> {
  title: string;
  filter: ComponentProps<typeof FilterChips<Value>>;
  query: CursorQueryResult<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Default: a list of placeholder rows. */
  skeleton?: ReactNode;
  emptyState: {icon: IconName; title: string; message: string};
}

/** A paginated list under filter chips. When empty, it offers to clear the filter or to open Discover. */
export function FilteredListScreen<
  Item extends {id: string},
  Value extends string,
>({
  title,
  filter,
  query,
  renderItem,
  skeleton,
  emptyState,
}: FilteredListScreenProps<Item, Value>) {
  const {t} = useTranslation('content');
  const discoverAction = useDiscoverAction();
  const showAllAction = {
    label: t('showAll'),
    onPress: () => filter.onChange(undefined),
  };

  return (
    <Screen
      title={title}
      isScrollable={false}
      toolbar={<FilterChips {...filter} />}>
      <CursorList
        key={filter.value}
        query={query}
        items={query.data}
        getKey={item => item.id}
        renderItem={renderItem}
        skeleton={skeleton}
        emptyState={
          <EmptyState
            {...emptyState}
            action={filter.value ? showAllAction : discoverAction}
          />
        }
      />
    </Screen>
  );
}
