import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AdminSeason,
  useAddSeasonReward,
  useRemoveSeasonReward,
} from '../../../api/adminContests';
import type {Pledge} from '../../../api/contestPledges';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {PledgeSheet} from '../../../components/PledgeSheet';
import {useConfirmWithdrawal} from '../../../components/useConfirmWithdrawal';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {createId} from '../../../utils/ids';
import {SponsorSheet} from './SponsorSheet';

export function RewardList({season}: {season: AdminSeason}) {
  const {t} = useTranslation(['adminContests', 'contestPledges']);
  const addReward = useAddSeasonReward();
  const removeReward = useRemoveSeasonReward();
  const confirmWithdrawal = useConfirmWithdrawal();
  const [isChoosingSponsor, setIsChoosingSponsor] = useState(false);
  const [sponsor, setSponsor] = useState<Pledge['venue']>();
  const isEditable = season.phase !== 'ended';
  const openPledges = season.pledges.filter(pledge => !pledge.is_withdrawn);
  const canRemove =
    isEditable && (season.phase === 'draft' || openPledges.length > 1);

  async function handleRemove({id, reward, venue}: Pledge) {
    if (await confirmWithdrawal(reward)) {
      await removeReward({id, reward, venue, seasonId: season.id});
    }
  }

  function formatSubtitle({
    venue,
    issued_count: issued,
    collected_count: collected,
  }: Pledge) {
    return issued > 0
      ? t('rewards.counts', {venue: venue.name, issued, collected})
      : venue.name;
  }

  return (
    <>
      <ListGroup
        title={t('rewards.title')}
        footnote={isEditable ? t('rewards.footnote') : undefined}>
        {season.pledges.map(pledge => (
          <ListRow
            key={pledge.id}
            leading={<VenuePhoto venue={pledge.venue} size={36} />}
            title={pledge.reward}
            subtitle={formatSubtitle(pledge)}
            trailing={
              pledge.is_withdrawn && (
                <Badge label={t('contestPledges:withdrawn')} />
              )
            }
            action={
              canRemove &&
              !pledge.is_withdrawn && (
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('rewards.remove', {reward: pledge.reward})}
                  onPress={() => handleRemove(pledge)}
                />
              )
            }
          />
        ))}
        {isEditable && (
          <ListRow
            icon="plus"
            title={t('rewards.add')}
            onPress={() => setIsChoosingSponsor(true)}
          />
        )}
      </ListGroup>
      {isChoosingSponsor && (
        <SponsorSheet
          excludedIds={openPledges.map(({venue}) => venue.id)}
          onClose={() => setIsChoosingSponsor(false)}
          onSelect={venue => {
            setIsChoosingSponsor(false);
            setSponsor(venue);
          }}
        />
      )}
      {sponsor && (
        <PledgeSheet
          subtitle={sponsor.name}
          onSubmit={reward =>
            addReward({
              id: createId(),
              seasonId: season.id,
              reward,
              venue: sponsor,
            })
          }
          onClose={() => setSponsor(undefined)}
        />
      )}
    </>
  );
}
