import {type ComponentProps, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {QueryBoundary} from '../QueryBoundary';
import {Screen} from '../Screen';

interface RecordLoaderProps<Item> {
  title: string;
  /** The request that `record` comes from. */
  query: ComponentProps<typeof QueryBoundary<unknown>>['query'];
  record: Item | undefined;
  children: (record: Item) => ReactNode;
}

/**
 * Renders a form's screen once its record is known. The last value is kept if
 * the record then disappears, so that a refetch never discards what was typed.
 */
export function RecordLoader<Item>({
  title,
  query,
  record,
  children,
}: RecordLoaderProps<Item>) {
  const {t} = useTranslation('managedList');
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== undefined && record !== lastRecord) {
    setLastRecord(record);
  }
  if (lastRecord !== undefined) {
    return children(lastRecord);
  }

  return (
    <Screen title={title}>
      <QueryBoundary
        query={{...query, data: query.isFetching ? undefined : query.data}}>
        {() => (
          <EmptyState
            icon="file-question-outline"
            tone="neutral"
            title={t('missing.title')}
            message={t('missing.message')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
