import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionTile, ActionTileRow} from '../../../components/ActionTile';

export function EditorTools({businessId}: {businessId: string}) {
  const {t} = useTranslation('menuEditor');
  const navigation = useNavigation();

  return (
    <ActionTileRow>
      <ActionTile
        icon="percent-outline"
        label={t('tools.reprice')}
        onPress={() => navigation.navigate('Repricing', {businessId})}
      />
      <ActionTile
        icon="file-import-outline"
        label={t('tools.import')}
        onPress={() => navigation.navigate('MenuImport', {businessId})}
      />
      <ActionTile
        icon="qrcode"
        label={t('tools.tableCodes')}
        onPress={() => navigation.navigate('TableCodes', {businessId})}
      />
      <ActionTile
        icon="swap-vertical"
        label={t('tools.reorder')}
        onPress={() => navigation.navigate('MenuReorder', {businessId})}
      />
    </ActionTileRow>
  );
}
