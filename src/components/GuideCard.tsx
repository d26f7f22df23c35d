import {useTranslation} from 'react-i18next';
import type {GuideSummary} from '../api/guides';
import {contentVisuals} from '../theme/visuals';
import {Badge} from './Badge';
import {CardTitle} from './CardTitle';
import {type CardOptions, MediaCard} from './MediaCard';
import {Text} from './Text';
import {useOpenTarget} from './useOpenTarget';

export const guideKindIcons = {
  guide: 'map-marker-path',
  collection: 'bookmark-multiple-outline',
} as const;

interface GuideCardProps extends CardOptions {
  guide: GuideSummary;
}

export function GuideCard({guide, onPress, style}: GuideCardProps) {
  const {t} = useTranslation('guides');
  const openTarget = useOpenTarget();
  return (
    <MediaCard
      image={guide.cover}
      visual={contentVisuals.guide}
      badge={
        <Badge
          tone="image"
          icon={guideKindIcons[guide.kind]}
          label={t(`kinds.${guide.kind}`)}
        />
      }
      onPress={onPress ?? (() => openTarget('guide', guide.id))}
      style={style}>
      <CardTitle>{guide.title}</CardTitle>
      {Boolean(guide.subtitle) && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {guide.subtitle}
        </Text>
      )}
    </MediaCard>
  );
}
