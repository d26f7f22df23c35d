import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Pressable} from '../../../components/Pressable';
import {getSectionVisual} from '../../../theme/menuVisuals';
import {AskButton} from './AskButton';
import {ItemSummary} from './ItemSummary';
import {PriceList} from './PriceList';
import type {ItemCardProps} from './ProductCard';

export function ServiceCard({
  venue,
  section,
  item,
  isHighlighted,
  onOpen,
}: ItemCardProps) {
  const {t} = useTranslation('menu');
  return (
    <Card
      padding="compact"
      variant={isHighlighted ? 'highlighted' : 'default'}
      style={styles.card}>
      <Pressable accessibilityHint={t('showDetails')} onPress={onOpen}>
        <ItemSummary
          name={item.name}
          description={item.description}
          descriptionLineCount={3}
          photo={item.photo}
          visual={getSectionVisual(section)}
          facts={item}
        />
      </Pressable>
      <Divider />
      <PriceList sizes={item.sizes} />
      <AskButton
        venue={venue}
        itemName={item.name}
        variant="tinted"
        size="small"
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 10}});
