import {useTranslation} from 'react-i18next';
import {useAccount, useUpdateAccount} from '../api/account';
import type {Schemas} from '../api/client';
import {useFollowedVenueIds, useSetFollow} from '../api/follows';
import {useMemberAction} from '../services/useMemberAction';
import {recordFollowPrompt} from '../store/followPromptsSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {Button} from './Button';
import {useConfirm} from './ConfirmDialog';

export function FollowButton({venue}: {venue: Schemas['VenueSummary']}) {
  const {t} = useTranslation('favourites');
  const isFollowed = useFollowedVenueIds()?.includes(venue.id) ?? false;
  const setFollow = useSetFollow();
  const offerEmail = useEmailOffer();

  const changeFollow = useMemberAction(async (shouldFollow: boolean) => {
    const entry = {venue_id: venue.id, name: venue.name, venue};
    await setFollow({entry, isFollowed: shouldFollow});
    if (shouldFollow) {
      await offerEmail(venue.name);
    }
  });

  return (
    <Button
      size="small"
      variant={isFollowed ? 'secondary' : 'tinted'}
      icon={isFollowed ? 'check' : 'plus'}
      label={t(isFollowed ? 'following' : 'follow')}
      onPress={() => changeFollow(!isFollowed)}
    />
  );
}

/** Returns a function that asks for email consent, once per account that has not given it. */
function useEmailOffer() {
  const {t} = useTranslation('favourites');
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const {data: account} = useAccount();
  const updateAccount = useUpdateAccount();
  const promptedIds = useAppSelector(state => state.followPrompts.accountIds);

  return async (name: string) => {
    if (!account || account.notify_email || promptedIds.includes(account.id)) {
      return;
    }
    dispatch(recordFollowPrompt(account.id));
    const hasConsented = await confirm({
      icon: 'email-outline',
      title: t('emailOffer.title'),
      message: t('emailOffer.message', {name}),
      confirmLabel: t('emailOffer.accept'),
      cancelLabel: t('emailOffer.decline'),
    });
    if (hasConsented) {
      await updateAccount({notify_email: true});
    }
  };
}
