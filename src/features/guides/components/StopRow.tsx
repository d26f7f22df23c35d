import type {ReactNode} from 'react';
import {View} from 'react-native';
import {MapPin} from '../../../components/MapPin';
import {TargetRow} from '../../../components/TargetRow';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import type {GuideStop} from '../guideStops';

interface StopRowProps {
  stop: GuideStop;
  action?: ReactNode;
}

/** An item of a guide with its number and the editor's note. */
export function StopRow({
  stop: {target, note, visual, label},
  action,
}: StopRowProps) {
  const styles = useStyles();
  return (
    <View>
      <TargetRow target={target} action={action}>
        {Boolean(note) && (
          <View style={styles.note}>
            <Text variant="label" weight="regular" color="textSecondary">
              {note}
            </Text>
          </View>
        )}
      </TargetRow>
      {label ? (
        <View style={styles.number}>
          <MapPin visual={visual} label={label} size={28} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  number: {position: 'absolute', top: 5, left: 5, pointerEvents: 'none'},
  note: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
