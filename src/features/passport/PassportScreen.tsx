import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../api/account';
import {useMemberCredential} from '../../api/memberCredential';
import {usePassport} from '../../api/passport';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {useKeepAwake} from '../../services/useKeepAwake';
import {useIsMember} from '../../store/sessionSlice';
import {convertNameToUpperCase} from '../../utils/text';
import {EmptyCardList} from './components/EmptyCardList';
import {GuestPassport} from './components/GuestPassport';
import {InterestsSection} from './components/InterestsSection';
import {MemberCodeCard} from './components/MemberCodeCard';
import {PassportList} from './components/PassportList';
import {useStampFeedback} from './useStampFeedback';

export function PassportScreen({navigation}: ScreenProps<'Passport'>) {
  return useIsMember() ? (
    <MemberPassport
      onOpenHistory={() => navigation.navigate('PassportHistory')}
    />
  ) : (
    <GuestPassport />
  );
}

function MemberPassport({onOpenHistory}: {onOpenHistory: () => void}) {
  const {t} = useTranslation('passport');
  const isVisible = useIsFocused();
  const account = useAccount().data;
  const hasCode = useMemberCredential().data !== undefined;
  const passportQuery = usePassport({isVisible});
  useStampFeedback(passportQuery.data?.cards, isVisible);
  useKeepAwake();

  return (
    <Screen
      headerVariant="large"
      title={t('title')}
      subtitle={account && convertNameToUpperCase(account.display_name)}
      actions={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={onOpenHistory}
        />
      }
      isScrollable={false}>
      <PassportList
        passport={passportQuery.data}
        onRefresh={passportQuery.refetch}
        header={
          <>
            {hasCode && <OfflineBanner message={t('offline')} />}
            <MemberCodeCard isVisible={isVisible} />
          </>
        }
        footer={
          <>
            <QueryBoundary
              query={passportQuery}
              skeleton={<SkeletonList rowCount={3} />}>
              {({cards, pendingRedemptions}) =>
                cards.length === 0 && !pendingRedemptions && <EmptyCardList />
              }
            </QueryBoundary>
            {account && <InterestsSection interests={account.interests} />}
          </>
        }
      />
    </Screen>
  );
}
