import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {RepricingPreview} from '../../../api/menuEditor';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Divider';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useBackKey} from '../../../components/useBackKey';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {usePercentChangeFormatter} from '../usePercentChangeFormatter';

/** Fits four digits, so that the old and the new prices form two columns. */
const PRICE_COLUMN_WIDTH = 56;

type PriceChange = RepricingPreview['changes'][number];

interface RepricingPreviewViewProps {
  percent: number;
  changes: PriceChange[];
  isApplying: boolean;
  onApply: () => void;
  onAdjust: () => void;
}

export function RepricingPreviewView({
  percent,
  changes,
  isApplying,
  onApply,
  onAdjust,
}: RepricingPreviewViewProps) {
  const {t} = useTranslation('menuEditor');
  const styles = useStyles();
  const formatChange = usePercentChangeFormatter();
  useBackKey(onAdjust);

  if (changes.length === 0) {
    return (
      <Screen title={t('repricing.title')} onBack={onAdjust}>
        <EmptyState
          icon="equal"
          tone="neutral"
          title={t('repricing.noChanges')}
          message={t('repricing.noChangesHint')}
          action={{label: t('repricing.adjust'), onPress: onAdjust}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('repricing.previewTitle', {count: changes.length})}
      subtitle={formatChange(percent)}
      isScrollable={false}
      onBack={onAdjust}
      footer={
        <Button
          label={t('repricing.apply')}
          isLoading={isApplying}
          onPress={onApply}
        />
      }>
      <FlashList
        data={changes}
        keyExtractor={change => change.id}
        renderItem={({item}) => <PriceChangeRow change={item} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <Banner icon="qrcode" message={t('repricing.previewHint')} />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function RowSeparator() {
  return <Divider />;
}

function PriceChangeRow({change}: {change: PriceChange}) {
  const {t} = useTranslation('menu');
  const styles = useStyles();
  const {formatPrice} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const priceColumn = {minWidth: PRICE_COLUMN_WIDTH * fontScale};
  const detail = change.is_combo ? t('combos') : change.size_label;

  return (
    <View accessible style={styles.row}>
      <View style={styles.names}>
        <Text variant="label">{change.name}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.prices}>
        <Text
          color="textSecondary"
          align="right"
          style={[styles.oldPrice, priceColumn]}>
          {formatPrice(change.old_price_kurus)}
        </Text>
        <Icon name="arrow-right" size={16} color="textSecondary" />
        <Text variant="cardTitle" align="right" style={priceColumn}>
          {formatPrice(change.new_price_kurus)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  list: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  names: {flexGrow: 1, flexBasis: 120},
  prices: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
  },
  oldPrice: {textDecorationLine: 'line-through'},
}));
