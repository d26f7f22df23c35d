import {useTranslation} from 'react-i18next';
import type {ManagedGuideSummary} from '../../../api/adminGuides';
import {Badge} from '../../../components/Badge';
import type {ManagedRowOptions} from '../../../components/ManagedList';
import {MediaRow} from '../../../components/MediaRow';
import {Text} from '../../../components/Text';
import {contentVisuals} from '../../../theme/visuals';

export function ManagedGuideRow({
  guide,
  ...options
}: ManagedRowOptions & {guide: ManagedGuideSummary}) {
  const {t} = useTranslation(['adminGuides', 'guides']);
  return (
    <MediaRow
      {...options}
      image={guide.cover}
      visual={contentVisuals.guide}
      texts={
        <>
          <Text variant="overline" color="accent">
            {t(`guides:kinds.${guide.kind}`)}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {guide.title}
          </Text>
          {guide.is_published ? (
            <Badge label={t('published')} icon="check" tone="success" />
          ) : (
            <Badge label={t('draft')} icon="pencil-outline" />
          )}
        </>
      }
    />
  );
}
