import {useState} from 'react';
import type {ListPeriod} from '../../api/listUpdates';
import type {SheetAction} from '../../components/ActionSheet';
import {type ConfirmOptions, useConfirm} from '../../components/ConfirmDialog';

type EditorSource = {editId: string} | {copyId: string; period: ListPeriod};
type ActionText = Pick<SheetAction, 'title' | 'subtitle' | 'disabled'>;

interface EndAction extends Pick<SheetAction, 'icon' | 'title'> {
  confirmation: Pick<ConfirmOptions, 'title' | 'message' | 'cancelLabel'>;
  onConfirm: () => Promise<void>;
}

interface RowActions {
  edit: ActionText;
  duplicate: ActionText;
  end: EndAction;
}

/** The selected period and the row actions of the campaign, event and story lists. */
export function usePeriodList(
  navigateToEditor: (source?: EditorSource) => void,
) {
  const confirm = useConfirm();
  const [period, setPeriod] = useState<ListPeriod>('current');

  // The saved record is current, so that list is the one to return to.
  function openEditor(source?: EditorSource) {
    setPeriod('current');
    navigateToEditor(source);
  }

  async function confirmEnd({title, confirmation, onConfirm}: EndAction) {
    const isConfirmed = await confirm({
      ...confirmation,
      confirmLabel: title,
      isDestructive: true,
    });
    if (isConfirmed) {
      await onConfirm();
    }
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
      {
        icon: end.icon,
        title: end.title,
        isDestructive: true,
        onPress: () => confirmEnd(end),
      },
    ];
  }

  return {period, setPeriod, openEditor, buildActions};
}
