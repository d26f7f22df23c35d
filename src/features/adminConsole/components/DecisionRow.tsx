import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DecisionEntry} from '../../../api/adminConsole';
import {useTimeZone} from '../../../api/useCityClock';
import {useWeekFormatter} from '../../../api/useWeekFormatter';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../i18n/useLanguage';
import {toneColorNames} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import {formatDate, getCityTime} from '../../../utils/cityTime';
import {getActionIcon, getActionTone} from '../actionVisuals';

export function DecisionRow({entry}: {entry: DecisionEntry}) {
  const {t} = useTranslation('adminConsole');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const timeZone = useTimeZone();
  const actionLabels: Record<string, string> = t('actions', {
    returnObjects: true,
  });
  const tone = getActionTone(entry.action);
  const {subject, note} = useDecisionTexts(entry);

  return (
    <View accessible style={styles.row}>
      {!isTextLarge && (
        <IconTile icon={getActionIcon(entry.action)} tone={tone} />
      )}
      <View style={styles.texts}>
        <Text variant="badge" color={toneColorNames[tone]}>
          {actionLabels[entry.action] ?? t('log.otherAction')}
        </Text>
        <Text weight="semibold">{subject}</Text>
        {Boolean(note) && (
          <Text variant="caption" style={styles.note}>
            {note}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {`${entry.editor_name ?? t('log.formerEditor')} · ${getCityTime(entry.created_at, timeZone)}`}
        </Text>
      </View>
    </View>
  );
}

/** Formats the `note` of an action that stores an ISO date in it. */
function useDecisionTexts(entry: DecisionEntry): {
  subject: string;
  note: string;
} {
  const {t} = useTranslation('billing');
  const language = useLanguage();
  const timeZone = useTimeZone();
  const formatWeek = useWeekFormatter();
  const {action, subject_label: subject, note} = entry;

  if (action === 'payment_recorded') {
    const date = formatDate(note, 'dateLong', language, timeZone);
    return {subject, note: t('summaries.paid', {date})};
  }
  if (action === 'weekly_picks_pinned' && note) {
    return {subject: formatWeek(note), note: ''};
  }
  return {subject, note};
}

const useStyles = createStyles(({colors, spacing}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1, gap: 2},
  note: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderColor: colors.borderStrong,
  },
}));
