import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  type AdminSeason,
  useDeleteSeason,
  useEndSeason,
  usePublishSeason,
} from '../../api/adminContests';
import {useCityDates} from '../../api/useCityDates';
import {useConfirm} from '../../components/ConfirmDialog';
import {getServerNow} from '../../services/serverClock';

/** Each action asks for confirmation, then queues its write. */
export function useSeasonActions({
  id,
  title,
  starts_at: startsAt,
}: AdminSeason) {
  const {t} = useTranslation(['adminContests', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {formatDateTime} = useCityDates();
  const queuePublish = usePublishSeason();
  const queueEnd = useEndSeason();
  const queueDelete = useDeleteSeason();

  async function publishSeason() {
    const isConfirmed = await confirm({
      title: t('publish.title', {title}),
      message:
        new Date(startsAt) > getServerNow()
          ? t('publish.laterMessage', {time: formatDateTime(startsAt)})
          : t('publish.nowMessage'),
      confirmLabel: t('common:actions.publish'),
      icon: 'trophy',
    });
    if (isConfirmed) {
      await queuePublish({id, title});
    }
  }

  async function endSeason() {
    const isConfirmed = await confirm({
      title: t('end.title', {title}),
      message: t('end.message'),
      confirmLabel: t('end.action'),
      icon: 'flag-checkered',
      isDestructive: true,
    });
    if (isConfirmed) {
      await queueEnd({id, title});
    }
  }

  async function deleteSeason() {
    const isConfirmed = await confirm({
      title: t('delete.title', {title}),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queueDelete({id, title});
      navigation.goBack();
    }
  }

  return {publishSeason, endSeason, deleteSeason};
}
