import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useStoryGroups} from '../../api/stories';
import {DetailBoundary} from '../../components/DetailBoundary';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {StoryPlayer} from './components/StoryPlayer';

export function StoryViewerScreen({route}: ScreenProps<'StoryViewer'>) {
  const {t} = useTranslation('stories');
  const isFocused = useIsFocused();
  const {startVenueId, venueIds} = route.params;
  // A link carries one venue; only the story ring passes a list.
  const orderedIds = Array.isArray(venueIds) ? venueIds : [startVenueId];
  const query = useStoryGroups(orderedIds);

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <DetailBoundary query={query} title={t('title')}>
        {groups => (
          <StoryPlayer
            groups={orderedIds.flatMap(id =>
              groups.filter(group => group.venue.id === id),
            )}
            startVenueId={startVenueId}
          />
        )}
      </DetailBoundary>
    </ThemeProvider>
  );
}
