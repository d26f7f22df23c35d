import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GuideKind, useGuides} from '../../api/guides';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {FilterChips} from '../../components/FilterChips';
import {GuideCard, guideKindIcons} from '../../components/GuideCard';
import {Screen} from '../../components/Screen';
import {useDiscoverAction} from '../../components/useDiscoverAction';

const GUIDE_KINDS: GuideKind[] = ['guide', 'collection'];

export function GuideListScreen() {
  const {t} = useTranslation(['guides', 'content']);
  const discoverAction = useDiscoverAction();
  const [kind, setKind] = useState<GuideKind>();
  const query = useGuides(kind);
  const showAllAction = {
    label: t('content:showAll'),
    onPress: () => setKind(undefined),
  };

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <FilterChips
          value={kind}
          onChange={setKind}
          options={GUIDE_KINDS.map(value => ({
            value,
            label: t(`filters.${value}`),
            icon: guideKindIcons[value],
          }))}
        />
      }>
      <CursorList
        key={kind}
        query={query}
        items={query.data}
        getKey={guide => guide.id}
        renderItem={guide => <GuideCard guide={guide} />}
        emptyState={
          <EmptyState
            icon="map-legend"
            title={t('empty.title')}
            message={t('empty.message')}
            action={kind ? showAllAction : discoverAction}
          />
        }
      />
    </Screen>
  );
}
