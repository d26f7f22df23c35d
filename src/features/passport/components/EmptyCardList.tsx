import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';

export function EmptyCardList() {
  const {t} = useTranslation('passport');
  const navigation = useNavigation();
  return (
    <Card padding="none">
      <EmptyState
        icon="stamper"
        tone="reward"
        title={t('cards.emptyTitle')}
        message={t('cards.emptyMessage')}
        action={{
          label: t('cards.emptyAction'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Nearby'}),
        }}
      />
    </Card>
  );
}
