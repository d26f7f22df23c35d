import {useState} from 'react';
import type {ListPeriod} from '../../api/listUpdates';
import type {SheetAction} from '../../components/ActionSheet';

type EditorSource = {editId: string} | {copyId: string; period: ListPeriod};
type ActionText = Pick<SheetAction, 'title' | 'subtitle' | 'disabled'>;

interface RowActions {
  edit: ActionText;
  duplicate: ActionText;
  end: Pick<SheetAction, 'icon' | 'title' | 'onPress'>;
}

/** The selected period and the row actions of the campaign, event and story lists. */
export function usePeriodList(
  navigateToEditor: (source?: EditorSource) => void,
) {
  const [period, setPeriod] = useState<ListPeriod>('current');

  // The saved record is current, so that list is the one to return to.
  function openEditor(source?: EditorSource) {
    setPeriod('current');
    navigateToEditor(source);
  }

  /** A past record can only be duplicated. */
  function buildActions(
    id: string,
    {edit, duplicate, end}: RowActions,
  ): SheetAction[] {
    const duplicateAction: SheetAction = {
      ...duplicate,
      icon: 'content-copy',
      onPress: () => openEditor({copyId: id, period}),
    };
    if (period === 'past') {
      return [duplicateAction];
    }
    return [
      {
        ...edit,
        icon: 'pencil-outline',
        onPress: () => openEditor({editId: id}),
      },
      duplicateAction,
      {...end, isDestructive: true},
    ];
  }

  return {period, setPeriod, openEditor, buildActions};
}
