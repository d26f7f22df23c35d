import {buildFavouriteEntry, useSetFavourite} from '../../api/favourites';
import type {DeckCard, Feed} from '../../api/feed';
import {useMemberAction} from '../../services/useMemberAction';
import {
  type DeckDecision,
  setDeckProgress,
} from '../../store/deckProgressSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useAccountId} from '../../store/sessionSlice';
import {
  addDecision,
  getCurrentProgress,
  mergeCards,
  removeLastDecision,
} from './deckProgress';

/** Returns today's cards, the index of the top one and the actions on it. */
export function useDeck({date, deck}: Feed) {
  const dispatch = useAppDispatch();
  const setFavourite = useSetFavourite();
  const progress = getCurrentProgress(
    useAppSelector(state => state.deckProgress),
    date,
    useAccountId(),
  );
  const cards = mergeCards(progress, deck);
  const index = progress.decisions.length;

  const favouriteCard = useMemberAction(async (card: DeckCard) => {
    const entry = buildFavouriteEntry(card.target);
    await setFavourite({entry, isFavourite: true});
    dispatch(setDeckProgress(addDecision(progress, card, 'favourite')));
  });

  function decideCard(card: DeckCard, decision: DeckDecision) {
    if (decision === 'favourite') {
      favouriteCard(card);
    } else {
      dispatch(setDeckProgress(addDecision(progress, card, 'skip')));
    }
  }

  async function undoDecision() {
    const card = cards[index - 1];
    dispatch(setDeckProgress(removeLastDecision(progress)));
    if (card && progress.decisions[index - 1] === 'favourite') {
      const entry = buildFavouriteEntry(card.target);
      await setFavourite({entry, isFavourite: false});
    }
  }

  return {
    cards,
    index,
    favouriteCards: cards.filter(
      (_, cardIndex) => progress.decisions[cardIndex] === 'favourite',
    ),
    decideCard,
    undoDecision,
  };
}
