import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GuideKind, useGuides} from '../../api/guides';
import {FilteredListScreen} from '../../components/FilteredListScreen';
import {GuideCard, guideKindIcons} from '../../components/GuideCard';
import {SkeletonList} from '../../components/Skeleton';
import {GUIDE_KINDS} from './guideForm';

export function GuideListScreen() {
  const {t} = useTranslation('guides');
  const [kind, setKind] = useState<GuideKind>();
  const query = useGuides(kind);

  return (
    <FilteredListScreen
      title={t('title')}
      filter={{
        value: kind,
        onChange: setKind,
        options: GUIDE_KINDS.map(value => ({
          value,
          label: t(`filters.${value}`),
          icon: guideKindIcons[value],
        })),
      }}
      query={query}
      renderItem={guide => <GuideCard guide={guide} />}
      skeleton={<SkeletonList variant="card" rowCount={3} />}
      emptyState={{
        icon: 'map-legend',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
