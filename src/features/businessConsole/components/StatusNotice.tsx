import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsResubmitting, useResubmitBusiness} from '../../../api/businesses';
import {useCity} from '../../../api/city';
import type {MyBusiness} from '../../../api/myBusinesses';
import {Banner} from '../../../components/Banner';
import {businessStatusVisuals} from '../../../components/BusinessBadges';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useOpenUrl} from '../../../components/useOpenUrl';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';

/** Explains why a business is not listed and what to do next. */
export function StatusNotice({business}: {business: MyBusiness}) {
  const {t} = useTranslation('businessConsole');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const contactEmail = useCity().data?.contact_email;
  const resubmitBusiness = useResubmitBusiness();
  const status = useIsResubmitting(business.id) ? 'pending' : business.status;
  if (status === 'approved') {
    return null;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isTextLarge && (
          <IconTile {...businessStatusVisuals[status]} size={44} />
        )}
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {t(`notices.${status}.title`)}
        </Text>
      </View>
      {status !== 'pending' && (
        <Banner
          tone="warning"
          icon="message-text-outline"
          title={t('editorNote')}
          message={business.status_reason}
        />
      )}
      <Text color="textSecondary">{t(`notices.${status}.message`)}</Text>
      {status === 'rejected' && business.role !== 'cashier' && (
        <ButtonRow>
          <Button
            label={t('editProfile')}
            variant="secondary"
            onPress={() =>
              navigation.navigate('BusinessProfileEditor', {
                businessId: business.id,
              })
            }
          />
          <Button
            label={t('resubmit')}
            onPress={() =>
              resubmitBusiness({id: business.id, name: business.name})
            }
          />
        </ButtonRow>
      )}
      {status === 'suspended' && Boolean(contactEmail) && (
        <Button
          label={t('contactEditor')}
          icon="email-outline"
          variant="secondary"
          onPress={() => openUrl(`mailto:${contactEmail}`)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
}));
