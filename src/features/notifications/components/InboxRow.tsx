import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {InboxEntry} from '../../../api/notifications';
import {useCityDates} from '../../../api/useCityDates';
import {Badge} from '../../../components/Badge';
import {IconTile} from '../../../components/IconTile';
import {Photo} from '../../../components/Photo';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {useIsLayoutCompact} from '../../../theme/useIsLayoutCompact';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {getKindAppearance} from '../kindAppearances';

const THUMBNAIL_SIZE = 52;

interface InboxRowProps {
  entry: InboxEntry;
  onPress: () => void;
}

export function InboxRow({entry, onPress}: InboxRowProps) {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const maxBodyLineCount = useIsLayoutCompact() ? 6 : 3;
  const {formatTime} = useCityDates();

  return (
    <Pressable onPress={onPress} style={styles.row}>
      {!entry.is_read && <View style={styles.unreadBar} />}
      {!isTextLarge && <Thumbnail entry={entry} />}
      <View style={styles.texts}>
        <Text variant="cardTitle" weight={entry.is_read ? 'semibold' : 'bold'}>
          {entry.title}
        </Text>
        {/* Text without a photo can hold an editor's note that no other screen shows. */}
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={entry.image ? maxBodyLineCount : undefined}>
          {entry.body}
        </Text>
        <View style={styles.status}>
          <Text variant="caption" weight="semibold" color="textSecondary">
            {formatTime(entry.created_at)}
          </Text>
          {!entry.is_read && <Badge tone="accent" label={t('inbox.unread')} />}
        </View>
      </View>
    </Pressable>
  );
}

/** The entry's photo with its kind in the corner, or the kind alone. */
function Thumbnail({entry}: {entry: InboxEntry}) {
  const styles = useStyles();
  const appearance = getKindAppearance(entry.kind);
  if (!entry.image) {
    return <IconTile {...appearance} size={THUMBNAIL_SIZE} />;
  }
  return (
    <View>
      <Photo image={entry.image} size={THUMBNAIL_SIZE} />
      <View style={styles.kind}>
        <IconTile {...appearance} size={22} isRound />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  unreadBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.accentFill,
  },
  kind: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  texts: {flex: 1, gap: 2},
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
