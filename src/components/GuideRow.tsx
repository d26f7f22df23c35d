import {useTranslation} from 'react-i18next';
import type {GuideSummary} from '../api/guides';
import {contentVisuals} from '../theme/visuals';
import {CardTitle} from './CardTitle';
import {MediaRow, type RowOptions} from './MediaRow';
import {Text} from './Text';
import {useOpenTarget} from './useOpenTarget';

interface GuideRowProps extends RowOptions {
  guide: GuideSummary;
}

export function GuideRow({guide, onPress, ...options}: GuideRowProps) {
  const {t} = useTranslation('guides');
  const openTarget = useOpenTarget();
  return (
    <MediaRow
      {...options}
      image={guide.cover}
      visual={contentVisuals.guide}
      onPress={onPress ?? (() => openTarget('guide', guide.id))}
      texts={
        <>
          <Text variant="overline" color="accent">
            {t(`kinds.${guide.kind}`)}
          </Text>
          <CardTitle>{guide.title}</CardTitle>
          {Boolean(guide.subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {guide.subtitle}
            </Text>
          )}
        </>
      }
    />
  );
}
