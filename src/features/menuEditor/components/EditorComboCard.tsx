import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Combo} from '../../../api/menus';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {comboVisual} from '../../../theme/menuVisuals';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {formatComboLines} from '../editorMenu';

interface EditorComboCardProps {
  businessId: string;
  combo: Combo;
}

export function EditorComboCard({businessId, combo}: EditorComboCardProps) {
  const {t} = useTranslation('menu');
  const navigation = useNavigation();
  const {formatPrice} = useFormatters();
  const isTextLarge = useIsTextLarge();

  return (
    <Card
      padding="compact"
      onPress={() =>
        navigation.navigate('ComboEditor', {businessId, comboId: combo.id})
      }
      style={styles.card}>
      {!isTextLarge && (
        <Photo image={combo.photo} visual={comboVisual} size={44} />
      )}
      <View style={styles.texts}>
        <Text variant="cardTitle">{combo.name}</Text>
        <Text variant="caption" color="textSecondary">
          {formatComboLines(combo).join(', ')}
        </Text>
        <View style={styles.price}>
          <Text variant="button">{formatPrice(combo.price_kurus)}</Text>
          {!combo.is_available && (
            <Badge tone="warning" label={t('unavailable')} />
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1, gap: 2},
  price: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
});
