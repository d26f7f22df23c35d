import {Card} from '../../../components/Card';
import {SignInPrompt} from '../../../components/SignInPrompt';
import {useTranslation} from 'react-i18next';

export function GuestCard() {
  const {t} = useTranslation('profile');
  return (
    <Card variant="highlighted" padding="none">
      <SignInPrompt title={t('guest.title')} message={t('guest.message')} />
    </Card>
  );
}
