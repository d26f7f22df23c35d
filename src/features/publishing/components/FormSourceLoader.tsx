import type {ReactNode} from 'react';
import type {CursorQueryResult} from '../../../api/useCursorQuery';
import {RecordLoader} from '../../../components/form/RecordLoader';

/** `record` is edited, and `template` is copied. An empty form has neither. */
interface FormSource<Item> {
  record?: Item;
  template?: Item;
}

interface FormSourceLoaderProps<Item> {
  title: string;
  /** The list that contains `editId` or `copyId`. */
  query: CursorQueryResult<Item>;
  editId: string | undefined;
  copyId: string | undefined;
  children: (source: FormSource<Item>) => ReactNode;
}

/** Renders a campaign, event or story form once the record that it starts from is known. */
export function FormSourceLoader<Item extends {id: string}>({
  title,
  query,
  editId,
  copyId,
  children,
}: FormSourceLoaderProps<Item>) {
  const sourceId = editId ?? copyId;
  if (!sourceId) {
    return children({});
  }

  return (
    <RecordLoader
      title={title}
      query={query}
      record={query.data?.find(({id}) => id === sourceId)}>
      {source => children(editId ? {record: source} : {template: source})}
    </RecordLoader>
  );
}
