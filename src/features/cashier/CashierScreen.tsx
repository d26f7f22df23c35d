import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {type CashierSession, useCashierSession} from '../../api/cashier';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useBottomInset} from '../../components/useBottomInset';
import {hasErrorStatus} from '../../services/ApiError';
import {useCameraAccess} from '../../services/useCameraAccess';
import {useKeepAwake} from '../../services/useKeepAwake';
import {selectProgram} from '../../store/cashierSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {colorsByScheme} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/ThemeProvider';
import {CashierCamera} from './components/CashierCamera';
import {CodeEntrySheet} from './components/CodeEntrySheet';
import {OutcomePanel} from './components/OutcomePanel';
import {ReadyPanel} from './components/ReadyPanel';
import {useCashier} from './useCashier';

export function CashierScreen({route}: ScreenProps<'Cashier'>) {
  const {t} = useTranslation('cashier');
  const sessionQuery = useCashierSession(route.params.businessId);

  if (sessionQuery.data && !hasErrorStatus(sessionQuery.error, 403)) {
    return <Scanner session={sessionQuery.data} />;
  }
  return (
    <Screen title={t('title')}>
      <QueryBoundary query={sessionQuery} skeleton={<Skeleton height={420} />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

function Scanner({session}: {session: CashierSession}) {
  const {t} = useTranslation('cashier');
  const styles = useStyles();
  const {spacing} = useTheme();
  const bottomInset = useBottomInset();
  const dispatch = useAppDispatch();
  const businessId = session.venue.id;
  const savedProgramId = useAppSelector(
    state => state.cashier.programIdByBusinessId[businessId],
  );
  const program =
    session.programs.find(({id}) => id === savedProgramId) ??
    session.programs[0];
  const cashier = useCashier(businessId, program?.id);
  const camera = useCameraAccess();
  const [isTyping, setIsTyping] = useState(false);
  useKeepAwake();

  return (
    <View style={styles.screen}>
      <CashierCamera
        camera={camera}
        subtitle={
          program
            ? t('subtitle', {
                program: program.name,
                count: session.today_stamp_count,
              })
            : t('rewardsOnly')
        }
        outcome={cashier.outcome}
        isPaused={isTyping}
        onCodeScanned={cashier.handleFrame}
        onTypeCode={() => setIsTyping(true)}
      />
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[
          styles.panelContent,
          {paddingBottom: bottomInset + spacing.gutter},
        ]}>
        {cashier.outcome ? (
          <OutcomePanel
            outcome={cashier.outcome}
            cashier={cashier}
            category={session.venue.category}
          />
        ) : (
          <ReadyPanel
            session={session}
            cashier={cashier}
            isCameraReady={camera.status === 'ready'}
            programId={program?.id}
            onSelectProgram={programId =>
              dispatch(selectProgram({businessId, programId}))
            }
          />
        )}
      </ScrollView>
      {isTyping && (
        <CodeEntrySheet
          onClose={() => setIsTyping(false)}
          onSubmit={code => {
            setIsTyping(false);
            cashier.submitCode(code);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  screen: {flex: 1, backgroundColor: colorsByScheme.dark.background},
  panel: {
    flexGrow: 0,
    maxHeight: '64%',
    marginTop: -radii.hero,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surfaceRaised,
  },
  panelContent: {gap: spacing.lg, padding: spacing.gutter},
}));
