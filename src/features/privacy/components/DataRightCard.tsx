import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import type {Tone} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';

interface DataRightCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Explains one of the member's rights, above the controls that exercise it. */
export function DataRightCard({
  icon,
  tone,
  title,
  message,
  children,
}: DataRightCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: {gap: 12},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
}));
