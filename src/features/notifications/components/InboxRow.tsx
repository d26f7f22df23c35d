import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {InboxEntry} from '../../../api/notifications';
import {useCityDates} from '../../../api/useCityDates';
import {IconLabel} from '../../../components/IconLabel';
import {IconTile} from '../../../components/IconTile';
import {Photo} from '../../../components/Photo';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {getKindAppearance} from '../kindAppearances';

interface InboxRowProps {
  entry: InboxEntry;
  onPress: () => void;
}

export function InboxRow({entry, onPress}: InboxRowProps) {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const {formatTime} = useCityDates();

  return (
    <Pressable
      onPress={onPress}
      style={[styles.row, entry.is_read && styles.readRow]}>
      <IconTile {...getKindAppearance(entry.kind)} size={40} isRound />
      <View style={styles.texts}>
        <Text weight={entry.is_read ? 'semibold' : 'bold'}>{entry.title}</Text>
        {/* Text without a photo can hold an editor's note that no other screen shows. */}
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={entry.image ? 3 : undefined}>
          {entry.body}
        </Text>
        <View style={styles.status}>
          {!entry.is_read && (
            <>
              <View style={styles.unreadDot} />
              <Text variant="badge" color="accent">
                {t('inbox.unread')}
              </Text>
            </>
          )}
          <IconLabel
            icon="clock-outline"
            label={formatTime(entry.created_at)}
          />
        </View>
      </View>
      {entry.image && <Photo image={entry.image} size={52} />}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  readRow: {backgroundColor: colors.background},
  texts: {flex: 1, gap: 2},
  status: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2},
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
