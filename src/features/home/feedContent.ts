import type {Feed} from '../../api/feed';

/** Drops what has ended since `feed` was fetched, which matters for a cached feed. */
export function removeExpiredContent(
  feed: Feed,
  now: Date,
  today: string,
): Feed {
  const isCurrent = (item: {ends_at: string}) => new Date(item.ends_at) > now;
  return {
    ...feed,
    deck: feed.deck.filter(
      ({target}) => target.type !== 'event' || isCurrent(target.summary),
    ),
    events: feed.events.filter(isCurrent),
    campaigns: feed.campaigns.filter(campaign => campaign.last_day >= today),
    contest: feed.contest && isCurrent(feed.contest) ? feed.contest : null,
  };
}

export function isFeedEmpty(feed: Feed): boolean {
  const {story_groups, deck, events, campaigns, guides, places} = feed;
  return (
    feed.contest === null &&
    [story_groups, deck, events, campaigns, guides, places].every(
      section => section.length === 0,
    )
  );
}
