import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImportCounts} from '../../../api/menuImports';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FigureRow} from '../../../components/FigureRow';
import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';

const FIGURES = [
  {name: 'new', color: 'success'},
  {name: 'changed', color: 'accent'},
  {name: 'unchanged', color: 'textSecondary'},
] as const;

interface ImportResultProps {
  businessId: string;
  counts: ImportCounts;
}

export function ImportResult({businessId, counts}: ImportResultProps) {
  const {t} = useTranslation('menuImport');
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button
            icon="qrcode"
            label={t('result.tableCodes')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('TableCodes', {businessId}),
              )
            }
          />
          <Button
            variant="plain"
            label={t('result.editor')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('MenuEditor', {businessId}),
              )
            }
          />
        </>
      }>
      <View style={styles.heading}>
        <IconTile icon="check-decagram" tone="success" size={72} isRound />
        <Text role="heading" variant="figure" align="center">
          {t('result.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('result.message')}
        </Text>
      </View>
      <Card testID="import-counts">
        <FigureRow
          figures={FIGURES.map(({name, color}) => ({
            value: formatNumber(counts[name]),
            label: t(`result.counts.${name}`),
            color,
          }))}
        />
      </Card>
      {counts.undeclared_allergens > 0 && (
        <Banner
          message={t('undeclared', {count: counts.undeclared_allergens})}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl},
}));
