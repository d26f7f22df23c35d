import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  type StampProgram,
  type StampProgramList,
  useChoosePrimaryStampProgram,
  useSetStampProgramStatus,
} from '../../../api/stampPrograms';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import {useConfirm} from '../../../components/ConfirmDialog';
import {isAtProgramLimit} from '../programLimit';

interface ProgramActionsSheetProps {
  list: StampProgramList;
  program: StampProgram;
  onClose: () => void;
}

export function ProgramActionsSheet({
  list,
  program,
  onClose,
}: ProgramActionsSheetProps) {
  const {t} = useTranslation(['stampPrograms', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const setStatus = useSetStampProgramStatus();
  const choosePrimary = useChoosePrimaryStampProgram();
  const {id, name, status} = program;
  const businessId = list.venue.id;
  const isAtLimit = isAtProgramLimit(list);
  const isTakeOver = isAtLimit && status === 'paused';
  const isPrimaryChoice =
    list.active_program_limit === null &&
    status === 'active' &&
    !program.is_primary;

  async function archiveProgram() {
    const isConfirmed = await confirm({
      title: t('archive.title', {name}),
      message: t('archive.message', {count: program.open_card_count}),
      confirmLabel: t('actions.archive'),
      icon: 'archive-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await setStatus({businessId, id, name, status: 'archived'});
    }
  }

  const actions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      title: t('common:actions.edit'),
      onPress: () =>
        navigation.navigate('StampProgramEditor', {businessId, programId: id}),
    },
    status === 'active'
      ? {
          icon: 'pause',
          title: t('actions.pause'),
          subtitle: t('actions.pauseHint'),
          onPress: () => setStatus({businessId, id, name, status: 'paused'}),
        }
      : {
          icon: 'play',
          title: t('actions.resume'),
          subtitle: t(
            isAtLimit ? 'actions.resumeBlocked' : 'actions.resumeHint',
          ),
          disabled: isAtLimit,
          onPress: () => setStatus({businessId, id, name, status: 'active'}),
        },
  ];
  if (list.is_owner && (isTakeOver || isPrimaryChoice)) {
    actions.push({
      icon: 'star-outline',
      title: t('actions.makePrimary'),
      subtitle: t(
        isTakeOver ? 'actions.takeOverHint' : 'actions.makePrimaryHint',
      ),
      onPress: () => choosePrimary({businessId, id, name}),
    });
  }
  if (status !== 'archived') {
    actions.push({
      icon: 'archive-outline',
      title: t('actions.archive'),
      isDestructive: true,
      onPress: archiveProgram,
    });
  }

  return (
    <ActionSheet
      title={name}
      subtitle={program.reward}
      actions={actions}
      onClose={onClose}
    />
  );
}
