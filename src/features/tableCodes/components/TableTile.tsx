import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {formatTableCode} from '../tableLabels';

interface TableTileProps {
  label: string;
  /** Absent while the table's creation is queued. */
  code?: string;
  onPress?: () => void;
}

export function TableTile({label, code, onPress}: TableTileProps) {
  const {t} = useTranslation('tableCodes');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <Card padding="compact" onPress={onPress} style={styles.tile}>
      {!isTextLarge && (
        <IconTile
          icon={code ? 'qrcode' : 'clock-outline'}
          tone={code ? 'accent' : 'neutral'}
        />
      )}
      <View style={styles.texts}>
        <Text weight="bold">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {code ? formatTableCode(code) : t('pending')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: spacing.xs,
  },
  texts: {flex: 1},
}));
