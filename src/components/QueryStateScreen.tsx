import type {ComponentProps} from 'react';
import {QueryBoundary} from './QueryBoundary';
import {Screen} from './Screen';

interface QueryStateScreenProps {
  title?: string;
  query: ComponentProps<typeof QueryBoundary<unknown>>['query'];
}

/** The loading, error or denied state of a screen that needs `query`'s data for its own frame. */
export function QueryStateScreen({title, query}: QueryStateScreenProps) {
  return (
    <Screen title={title}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
