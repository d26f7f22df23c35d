import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  type StampProgram,
  type StampProgramList,
  useChoosePrimaryStampProgram,
  useSetStampProgramStatus,
} from '../../../api/stampPrograms';
import {BottomSheet} from '../../../components/BottomSheet';
import {useConfirm} from '../../../components/ConfirmDialog';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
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

  function closeAndRun(action: () => unknown) {
    return () => {
      onClose();
      action();
    };
  }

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

  return (
    <BottomSheet
      isVisible
      title={name}
      subtitle={program.reward}
      onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t('common:actions.edit')}
          onPress={closeAndRun(() =>
            navigation.navigate('StampProgramEditor', {
              businessId,
              programId: id,
            }),
          )}
        />
        {status === 'active' ? (
          <ListRow
            icon="pause"
            title={t('actions.pause')}
            subtitle={t('actions.pauseHint')}
            onPress={closeAndRun(() =>
              setStatus({businessId, id, name, status: 'paused'}),
            )}
          />
        ) : (
          <ListRow
            icon="play"
            title={t('actions.resume')}
            subtitle={t(
              isAtLimit ? 'actions.resumeBlocked' : 'actions.resumeHint',
            )}
            disabled={isAtLimit}
            onPress={closeAndRun(() =>
              setStatus({businessId, id, name, status: 'active'}),
            )}
          />
        )}
        {list.is_owner && (isTakeOver || isPrimaryChoice) && (
          <ListRow
            icon="star-outline"
            title={t('actions.makePrimary')}
            subtitle={t(
              isTakeOver ? 'actions.takeOverHint' : 'actions.makePrimaryHint',
            )}
            onPress={closeAndRun(() => choosePrimary({businessId, id, name}))}
          />
        )}
        {status !== 'archived' && (
          <ListRow
            icon="archive-outline"
            title={t('actions.archive')}
            isDestructive
            onPress={closeAndRun(archiveProgram)}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}
