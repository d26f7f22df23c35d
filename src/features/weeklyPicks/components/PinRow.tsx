import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Pin} from '../../../api/weeklyPicks';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsLayoutCompact} from '../../../theme/useIsLayoutCompact';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {TargetPhoto} from './TargetPhoto';

const THUMBNAIL_SIZE = 44;

interface PinRowProps {
  pin: Pin;
  title: string;
  onRemove: () => void;
}

export function PinRow({pin, title, onRemove}: PinRowProps) {
  const {t} = useTranslation(['weeklyPicks', 'common']);
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const hasThumbnail = !useIsLayoutCompact();
  const thumbnail = pin.target ? (
    <TargetPhoto target={pin.target} size={THUMBNAIL_SIZE} />
  ) : (
    <IconTile icon="eye-off-outline" tone="warning" size={THUMBNAIL_SIZE} />
  );

  return (
    <View style={isTextLarge ? styles.column : styles.row}>
      {hasThumbnail && thumbnail}
      <View style={!isTextLarge && styles.textsInRow}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {pin.target
            ? t(`common:targetTypes.${pin.target_type}`)
            : t('admin.unavailableHint')}
        </Text>
      </View>
      <IconButton
        icon="pin-off-outline"
        variant="plain"
        label={t('admin.removePin', {name: title})}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  column: {alignItems: 'flex-start'},
  textsInRow: {flex: 1},
}));
