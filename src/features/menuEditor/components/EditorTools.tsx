import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';

export function EditorTools({businessId}: {businessId: string}) {
  const {t} = useTranslation('menuEditor');
  const navigation = useNavigation();

  return (
    <ChipRow>
      <Chip
        icon="percent-outline"
        label={t('tools.reprice')}
        onPress={() => navigation.navigate('Repricing', {businessId})}
      />
      <Chip
        icon="file-import-outline"
        label={t('tools.import')}
        onPress={() => navigation.navigate('MenuImport', {businessId})}
      />
      <Chip
        icon="swap-vertical"
        label={t('tools.reorder')}
        onPress={() => navigation.navigate('MenuReorder', {businessId})}
      />
      <Chip
        icon="qrcode"
        label={t('tools.tableCodes')}
        onPress={() => navigation.navigate('TableCodes', {businessId})}
      />
      <Chip
        icon="eye-outline"
        label={t('tools.preview')}
        onPress={() => navigation.navigate('MenuPreview', {businessId})}
      />
    </ChipRow>
  );
}
