import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {ImportCounts} from '../../../api/menuImports';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';

interface ImportResultProps {
  businessId: string;
  counts: ImportCounts;
}

export function ImportResult({businessId, counts}: ImportResultProps) {
  const {t} = useTranslation('menuImport');
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        icon="check-decagram"
        tone="success"
        title={t('result.title')}
        message={t('result.message', {
          newCount: counts.new,
          changedCount: counts.changed,
          unchangedCount: counts.unchanged,
        })}
        action={{
          label: t('result.tableCodes'),
          icon: 'qrcode',
          onPress: () =>
            navigation.dispatch(
              StackActions.replace('TableCodes', {businessId}),
            ),
        }}
        secondaryAction={{
          label: t('result.editor'),
          onPress: () =>
            navigation.dispatch(StackActions.popTo('MenuEditor', {businessId})),
        }}
      />
      {counts.undeclared_allergens > 0 && (
        <Banner
          message={t('undeclared', {count: counts.undeclared_allergens})}
        />
      )}
    </>
  );
}
