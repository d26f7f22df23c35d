import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useGuide} from '../../api/guides';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailBoundary} from '../../components/DetailBoundary';
import {DetailLayout} from '../../components/DetailLayout';
import {FavouriteButton} from '../../components/FavouriteButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SectionHeader} from '../../components/SectionHeader';
import {TargetActions} from '../../components/TargetActions';
import {Text} from '../../components/Text';
import {usePlatform} from '../../platform/PlatformContext';
import {contentVisuals} from '../../theme/visuals';
import {StopRow} from './components/StopRow';
import {StopsMap} from './components/StopsMap';
import {buildStops, isMappedStop} from './guideStops';

export function GuideScreen({route, navigation}: ScreenProps<'Guide'>) {
  const {t} = useTranslation('guides');
  const {isMapAvailable} = usePlatform();
  const {guideId} = route.params;
  const query = useGuide(guideId);
  const stops = query.data ? buildStops(query.data) : [];
  const mappedStops = stops.filter(isMappedStop);
  const hasMap = isMapAvailable && mappedStops.length > 0;

  return (
    <DetailBoundary query={query} title={t('kinds.guide')}>
      {guide => (
        <DetailLayout
          title={guide.title}
          overline={`${t(`kinds.${guide.kind}`)} · ${t(`itemCount.${guide.kind}`, {count: stops.length})}`}
          summary={
            Boolean(guide.subtitle) && (
              <Text color="textSecondary">{guide.subtitle}</Text>
            )
          }
          image={guide.cover}
          visual={contentVisuals.guide}
          actions={<TargetActions target={{type: 'guide', summary: guide}} />}
          onRefresh={query.refetch}
          footer={
            hasMap && (
              <Button
                label={t('showMap')}
                icon="map-outline"
                onPress={() => navigation.navigate('GuideMap', {guideId})}
              />
            )
          }>
          <OfflineBanner />
          {Boolean(guide.body) && <Text selectable>{guide.body}</Text>}
          {hasMap && (
            <Card padding="none">
              <StopsMap
                title={guide.title}
                stops={mappedStops}
                style={styles.map}
              />
            </Card>
          )}
          <SectionHeader title={t(`itemsTitle.${guide.kind}`)} />
          {stops.length === 0 && (
            <Banner tone="neutral" message={t('noItems')} />
          )}
          {stops.map(stop => (
            <StopRow
              key={stop.key}
              stop={stop}
              action={<FavouriteButton target={stop.target} />}
            />
          ))}
        </DetailLayout>
      )}
    </DetailBoundary>
  );
}

const styles = StyleSheet.create({map: {height: 220}});
