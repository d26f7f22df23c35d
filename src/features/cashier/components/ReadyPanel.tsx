import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CashierSession} from '../../../api/cashier';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Text} from '../../../components/Text';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {useIsOnline} from '../../../services/connectivity';
import {createStyles} from '../../../theme/createStyles';
import {useIsTextLarge} from '../../../theme/useIsTextLarge';
import type {Cashier} from '../useCashier';

interface ReadyPanelProps {
  session: CashierSession;
  cashier: Cashier;
  isCameraReady: boolean;
  programId: string | undefined;
  onSelectProgram: (programId: string) => void;
}

export function ReadyPanel({
  session,
  cashier,
  isCameraReady,
  programId,
  onSelectProgram,
}: ReadyPanelProps) {
  const {t} = useTranslation(['cashier', 'common']);
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {venue, programs} = session;
  const canScan = isCameraReady && isOnline;
  const manageAction = {
    label: t('managePrograms'),
    onPress: () => navigation.navigate('StampPrograms', {businessId: venue.id}),
  };

  return (
    <>
      <OfflineBanner message={t('offline')} />
      {!session.is_listed && <Banner tone="warning" message={t('unlisted')} />}
      {programs.length === 0 && (
        <Banner
          tone="neutral"
          message={t('noProgram')}
          action={session.can_manage_programs ? manageAction : undefined}
        />
      )}
      <View style={styles.row}>
        {!isTextLarge && <VenuePhoto venue={venue} size={48} />}
        <View style={styles.texts}>
          <Text variant="cardTitle">
            {canScan ? t('ready.title') : venue.name}
          </Text>
          {canScan && (
            <Text variant="caption" color="textSecondary">
              {t('ready.message')}
            </Text>
          )}
        </View>
      </View>
      {programs.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('programPicker')}
          style={styles.picker}>
          <Text variant="overline">{t('programPicker')}</Text>
          <ChipRow isWrapping>
            {programs.map(({id, name}) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === programId}
                onPress={() => onSelectProgram(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {cashier.undoableStamp && (
        <View style={styles.row}>
          <Text variant="label" color="textSecondary" style={styles.texts}>
            {t('lastStamp', {name: cashier.undoableStamp.member_name})}
          </Text>
          <Button
            size="small"
            variant="secondary"
            icon="undo"
            label={t('common:actions.undo')}
            onPress={cashier.undoLastStamp}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  picker: {gap: spacing.xs},
}));
