import {useTranslation} from 'react-i18next';
import type {ManagedGuide} from '../../../api/adminGuides';
import {Banner} from '../../../components/Banner';
import {GuideCard} from '../../../components/GuideCard';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {buildStops} from '../guideStops';
import {StopRow} from './StopRow';

interface GuidePreviewProps {
  guide: ManagedGuide;
  onPress: () => void;
}

/** The guide as readers get it, without its unavailable items. */
export function GuidePreview({guide, onPress}: GuidePreviewProps) {
  const {t} = useTranslation('guides');
  const items = guide.items.flatMap(({target, note}) =>
    target ? [{target, note}] : [],
  );
  const stops = buildStops({kind: guide.kind, items});

  return (
    <>
      <GuideCard guide={guide} onPress={onPress} />
      {Boolean(guide.body) && <Text>{guide.body}</Text>}
      <SectionHeader
        title={t(`itemsTitle.${guide.kind}`)}
        detail={t(`itemCount.${guide.kind}`, {count: stops.length})}
      />
      {stops.length === 0 && (
        <Banner tone="neutral" message={t('errors.guide_empty')} />
      )}
      {stops.map(stop => (
        <StopRow key={stop.key} stop={stop} />
      ))}
    </>
  );
}
