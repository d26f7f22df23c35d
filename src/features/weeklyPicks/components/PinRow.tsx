import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {Pin} from '../../../api/weeklyPicks';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {TargetPhoto} from './TargetPhoto';

const THUMBNAIL_SIZE = 44;
/** On a narrower screen, or with larger text, the title needs the thumbnail's width. */
const MIN_THUMBNAIL_SCREEN_WIDTH = 360;

interface PinRowProps {
  pin: Pin;
  title: string;
  onRemove: () => void;
}

export function PinRow({pin, title, onRemove}: PinRowProps) {
  const {t} = useTranslation(['weeklyPicks', 'common']);
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const hasThumbnail = width / fontScale >= MIN_THUMBNAIL_SCREEN_WIDTH;
  return (
    <View style={styles.row}>
      {hasThumbnail &&
        (pin.target ? (
          <TargetPhoto target={pin.target} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile
            icon="eye-off-outline"
            tone="warning"
            size={THUMBNAIL_SIZE}
          />
        ))}
      <View style={[styles.texts, hasThumbnail && styles.textsAfterThumbnail]}>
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
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
  textsAfterThumbnail: {paddingLeft: spacing.md},
}));
