import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useDeleteAccount, useDeletionRequirements} from '../../../api/privacy';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmDialog';
import {useToast} from '../../../components/Toast';
import {useApiErrors} from '../../../services/useApiErrors';
import {DataRightCard} from './DataRightCard';

export function DeletionCard() {
  const {t} = useTranslation('privacy');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const {getErrorMessage} = useApiErrors();
  const deletion = useDeleteAccount();
  const businesses =
    useDeletionRequirements().data?.solely_owned_businesses ?? [];

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      // Signing out unmounts this card, which would drop the callbacks of `mutate`.
      await deletion.mutateAsync();
      navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true});
      showToast({message: t('deletion.done')});
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'warning'});
    }
  }

  return (
    <DataRightCard
      icon="account-remove-outline"
      tone="warning"
      title={t('deletion.title')}
      message={t('deletion.message')}>
      {businesses.map(({id, name}) => (
        <Banner
          key={id}
          tone="warning"
          message={t('errors.sole_owner', {business_names: name})}
          action={{
            label: t('deletion.openTeam'),
            onPress: () => navigation.navigate('Team', {businessId: id}),
          }}
        />
      ))}
      <Button
        variant="destructive"
        label={t('deletion.action')}
        disabled={businesses.length > 0}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </DataRightCard>
  );
}
