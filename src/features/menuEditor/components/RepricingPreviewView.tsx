import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RepricingPreview} from '../../../api/repricing';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useBackKey} from '../../../components/useBackKey';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {usePercentChangeFormatter} from '../usePercentChangeFormatter';
import {PriceChangeRow} from './PriceChangeRow';

interface RepricingPreviewViewProps {
  percent: number;
  changes: RepricingPreview['changes'];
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
      title={t('repricing.title')}
      subtitle={t('repricing.subtitle')}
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
        renderItem={({item, index}) => (
          <PriceChangeRow
            change={item}
            isFirst={index === 0}
            isLast={index === changes.length - 1}
          />
        )}
        ListHeaderComponent={
          <RepricingSummary percent={percent} changeCount={changes.length} />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function RepricingSummary({
  percent,
  changeCount,
}: {
  percent: number;
  changeCount: number;
}) {
  const {t} = useTranslation('menuEditor');
  const styles = useStyles();
  const formatChange = usePercentChangeFormatter();
  const isTextLarge = useIsTextLarge();
  return (
    <Card variant="highlighted" style={styles.summary}>
      <View style={styles.summaryHeading}>
        {!isTextLarge && (
          <IconTile
            icon={percent > 0 ? 'trending-up' : 'trending-down'}
            size={48}
          />
        )}
        <View style={styles.summaryTexts}>
          <Text role="heading" variant="figure">
            {formatChange(percent)}
          </Text>
          <Text variant="label" color="accent">
            {t('repricing.previewTitle', {count: changeCount})}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('repricing.previewHint')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  list: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
  summary: {gap: spacing.md, marginBottom: spacing.lg},
  summaryHeading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  summaryTexts: {flex: 1},
}));
