import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {fetchMenuExportLink, type ExportFormat} from '../../../api/menuImports';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useShareDownload} from '../../../components/useShareDownload';
import {useTheme} from '../../../theme/ThemeProvider';

const FORMATS = [
  {format: 'xlsx', icon: 'file-excel-outline'},
  {format: 'csv', icon: 'file-delimited-outline'},
] as const;

export function ExportGroup({businessId}: {businessId: string}) {
  const {t} = useTranslation(['menuImport', 'common']);
  const {colors} = useTheme();
  const download = useShareDownload((format: ExportFormat) =>
    fetchMenuExportLink(businessId, format),
  );

  return (
    <ListGroup title={t('export.title')} footnote={t('export.footnote')}>
      {FORMATS.map(({format, icon}) => (
        <ListRow
          key={format}
          title={t(`export.${format}`)}
          icon={icon}
          tone="success"
          disabled={download.isPending}
          trailing={
            download.isPending &&
            download.variables === format && (
              <ActivityIndicator
                aria-label={t('common:loading')}
                color={colors.accent}
              />
            )
          }
          onPress={() => download.mutate(format)}
        />
      ))}
    </ListGroup>
  );
}
