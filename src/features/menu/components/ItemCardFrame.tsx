import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {MenuItem, MenuSection, MenuVenue} from '../../../api/menus';
import {Card} from '../../../components/Card';
import {Pressable} from '../../../components/Pressable';
import {getSectionVisual} from '../../../theme/menuVisuals';
import {ItemSummary} from './ItemSummary';

export interface ItemCardProps {
  venue: MenuVenue;
  section: MenuSection;
  item: MenuItem;
  isHighlighted: boolean;
  onOpen: () => void;
}

interface ItemCardFrameProps extends Omit<ItemCardProps, 'venue'> {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An item's summary, which opens its sheet, above the prices in `children`. */
export function ItemCardFrame({
  section,
  item,
  isHighlighted,
  onOpen,
  style,
  children,
}: ItemCardFrameProps) {
  const {t} = useTranslation('menu');
  return (
    <Card
      padding="compact"
      variant={isHighlighted ? 'highlighted' : 'default'}
      style={style}>
      <Pressable accessibilityHint={t('showDetails')} onPress={onOpen}>
        <ItemSummary
          name={item.name}
          description={item.description}
          descriptionLineCount={2}
          photo={item.photo}
          visual={getSectionVisual(section)}
          facts={item}
        />
      </Pressable>
      {children}
    </Card>
  );
}
