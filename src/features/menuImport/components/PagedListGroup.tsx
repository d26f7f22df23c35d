import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';

const PAGE_SIZE = 40;

interface PagedListGroupProps<Item> {
  items: readonly Item[];
  /** Returns a keyed row. */
  renderItem: (item: Item) => ReactNode;
}

/** Mounts one page of rows at a time, since a file can have thousands. */
export function PagedListGroup<Item>({
  items,
  renderItem,
}: PagedListGroupProps<Item>) {
  const {t} = useTranslation('menuImport');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <ListGroup>{items.slice(0, visibleCount).map(renderItem)}</ListGroup>
      {items.length > visibleCount && (
        <Button
          label={t('showMore', {count: items.length - visibleCount})}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
