import {useTranslation} from 'react-i18next';

import {fetchAccountExportLink} from '../../api/privacy';
import {Button} from '../../components/Button';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {useShareDownload} from '../../components/useShareDownload';
import {useIsMember} from '../../store/sessionSlice';
import {DeletionCard} from './components/DeletionCard';
import {PrivacyGuarantees} from './components/PrivacyGuarantees';
import {DataRightCard} from './components/DataRightCard';

export function AccountPrivacyScreen() {
  const {t} = useTranslation('privacy');
  const isMember = useIsMember();
  const accountExport = useShareDownload(fetchAccountExportLink);

  if (!isMember) {
    return (
      <Screen title={t('title')}>
        <SignInPrompt
          icon="shield-account-outline"
          title={t('signIn.title')}
          message={t('signIn.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <OfflineBanner message={t('offline')} />
      <PrivacyGuarantees />
      <DataRightCard
        icon="tray-arrow-down"
        tone="accent"
        title={t('export.title')}
        message={t('export.message')}>
        <Button
          variant="secondary"
          label={t('export.action')}
          isLoading={accountExport.isPending}
          onPress={() => accountExport.mutate()}
        />
      </DataRightCard>
      <DeletionCard />
    </Screen>
  );
}
