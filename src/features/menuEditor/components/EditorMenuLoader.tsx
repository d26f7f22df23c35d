import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type EditorMenu, useEditorMenu} from '../../../api/menuEditor';
import {EmptyState} from '../../../components/EmptyState';
import {QueryBoundary} from '../../../components/QueryBoundary';
import {Screen} from '../../../components/Screen';
import {useRefetchOnReturn} from '../../../components/useRefetchOnReturn';
import {isUnavailableError} from '../../../services/ApiError';

interface EditorMenuLoaderProps {
  businessId: string;
  /** Heads the screen until the menu has loaded. */
  title: string;
  /** Whether the entry to edit exists. Checked when the menu first loads. */
  hasEntry?: (menu: EditorMenu) => boolean;
  /** Renders the whole screen. */
  children: (menu: EditorMenu, refetch: () => Promise<unknown>) => ReactNode;
}

export function EditorMenuLoader({
  businessId,
  title,
  hasEntry = () => true,
  children,
}: EditorMenuLoaderProps) {
  const {t} = useTranslation('menuEditor');
  const query = useEditorMenu(businessId);
  const {data: menu, error} = query;
  useRefetchOnReturn(query);
  // An open form stays mounted if its entry is deleted, so that no input is lost.
  const [isEntryFound, setIsEntryFound] = useState(false);
  if (!isEntryFound && menu && hasEntry(menu)) {
    setIsEntryFound(true);
  }

  if (menu && isEntryFound && !isUnavailableError(error)) {
    return children(menu, query.refetch);
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="delete-empty-outline"
            tone="neutral"
            title={t('missing.title')}
            message={t('missing.message')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
