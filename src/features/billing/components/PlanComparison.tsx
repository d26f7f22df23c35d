import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {PlanStatus} from '../../../api/billing';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

/** Above this font scale, a row's label takes a line of its own. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.2;

export function PlanComparison({status}: {status: PlanStatus}) {
  const {t} = useTranslation('billing');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const labelStyle =
    fontScale > MAX_SINGLE_LINE_FONT_SCALE
      ? styles.fullWidthLabel
      : styles.label;
  const included = t('comparison.included');
  const unlimited = t('comparison.unlimited');
  const rows = [
    {
      label: t('usage.campaigns'),
      free: String(status.campaigns.free_limit),
      paid: unlimited,
    },
    {
      label: t('usage.stamp_programs'),
      free: String(status.stamp_programs.free_limit),
      paid: unlimited,
    },
    {label: t('comparison.menu'), free: included, paid: included},
    {label: t('comparison.feed'), free: included, paid: included},
    {label: t('comparison.reportCard'), free: included, paid: included},
    {
      label: t('comparison.commission'),
      free: t('comparison.none'),
      paid: t('comparison.none'),
    },
  ];

  return (
    <ListGroup title={t('comparison.title')}>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        <Text variant="label" align="center" style={styles.cell}>
          {t('plans.free')}
        </Text>
        <Text variant="label" color="reward" align="center" style={styles.cell}>
          {t('plans.paid')}
        </Text>
      </View>
      {rows.map(({label, free, paid}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}. ${t('plans.free')}: ${free}. ${t('plans.paid')}: ${paid}.`}
          style={styles.row}>
          <Text variant="label" style={labelStyle}>
            {label}
          </Text>
          <PlanCell text={free} isIncluded={free === included} />
          <PlanCell
            text={paid}
            isIncluded={paid === included}
            isHighlighted={paid !== free}
          />
        </View>
      ))}
    </ListGroup>
  );
}

interface PlanCellProps {
  text: string;
  /** Shows a check mark in place of `text`. */
  isIncluded: boolean;
  isHighlighted?: boolean;
}

function PlanCell({text, isIncluded, isHighlighted = false}: PlanCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles.centered]}>
      {isIncluded ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Text
          variant="caption"
          weight="bold"
          color={isHighlighted ? 'reward' : 'text'}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  label: {flex: 1.6},
  fullWidthLabel: {width: '100%'},
  cell: {flex: 1},
  centered: {alignItems: 'center'},
}));
