import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../api/account';
import {useMemberCredential} from '../../api/memberCredential';
import {type Passport, usePassport} from '../../api/passport';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {useKeepAwake} from '../../services/useKeepAwake';
import {useIsMember} from '../../store/sessionSlice';
import {convertNameToUpperCase} from '../../utils/text';
import {groupCards} from './cardGroups';
import {CardList, EmptyCardList} from './components/CardList';
import {GuestPassport} from './components/GuestPassport';
import {InterestsSection} from './components/InterestsSection';
import {MemberCodeCard} from './components/MemberCodeCard';
import {RewardList} from './components/RewardList';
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
      onRefresh={passportQuery.refetch}>
      {hasCode && <OfflineBanner message={t('offline')} />}
      <MemberCodeCard isVisible={isVisible} />
      <QueryBoundary
        query={passportQuery}
        skeleton={<SkeletonList rowCount={3} />}>
        {passport => <PassportContents passport={passport} />}
      </QueryBoundary>
      {account && <InterestsSection interests={account.interests} />}
    </Screen>
  );
}

function PassportContents({passport}: {passport: Passport}) {
  const {tileCards, rowCards} = groupCards(passport.cards);
  const isEmpty = passport.cards.length === 0 && !passport.pendingRedemptions;
  return (
    <>
      <RewardList passport={passport} fullCards={rowCards} />
      {isEmpty ? <EmptyCardList /> : <CardList cards={tileCards} />}
    </>
  );
}
