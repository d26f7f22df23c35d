import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  useAnswerInvitation,
  type ReceivedInvitation,
} from '../../../api/myBusinesses';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useDeliveryToast} from '../../../components/useDeliveryToast';
import {createStyles} from '../../../theme/createStyles';
import {categoryVisuals} from '../../../theme/visuals';

export function InvitationCard({invitation}: {invitation: ReceivedInvitation}) {
  const {t} = useTranslation('profile');
  const styles = useStyles();
  const answerInvitation = useAnswerInvitation();
  const {name, cover, category} = invitation.business;
  const showJoinToast = useDeliveryToast(t('invitation.joined', {name}));

  return (
    <Card variant="highlighted" style={styles.card}>
      <View style={styles.row}>
        <Photo image={cover} visual={categoryVisuals[category]} size={48} />
        <View style={styles.fill}>
          <Text variant="cardTitle">{t('invitation.title', {name})}</Text>
          <Text variant="caption" color="textSecondary">
            {t('invitation.role', {role: t(`roles.${invitation.role}`)})}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        {(['decline', 'accept'] as const).map(answer => (
          <Button
            key={answer}
            variant={answer === 'accept' ? 'primary' : 'secondary'}
            label={t(`invitation.${answer}`)}
            onPress={() =>
              answerInvitation(
                {invitation, answer},
                answer === 'accept' ? showJoinToast : undefined,
              )
            }
            style={styles.fill}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
}));
