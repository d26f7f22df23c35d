import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';

interface DeckEndProps {
  favouriteCount: number;
  onUndo: () => void;
}

export function DeckEnd({favouriteCount, onUndo}: DeckEndProps) {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const hasFavourites = favouriteCount > 0;

  return (
    <Card padding="none">
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('deck.end.title')}
        message={
          hasFavourites
            ? t('deck.end.saved', {count: favouriteCount})
            : t('deck.end.noneSaved')
        }
        action={
          hasFavourites
            ? {
                label: t('deck.end.openFavourites'),
                onPress: () => navigation.navigate('Favourites'),
              }
            : {
                label: t('deck.end.openMap'),
                onPress: () => navigation.navigate('Tabs', {screen: 'Nearby'}),
              }
        }
        secondaryAction={{
          label: t('common:actions.undo'),
          icon: 'undo',
          onPress: onUndo,
        }}
      />
    </Card>
  );
}
