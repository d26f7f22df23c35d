import {type ListPeriod, omitById, upsertById} from './listUpdates';
import {
  onWrite,
  type OptimisticUpdate,
  type WriteDefinition,
} from './queuedWrites';

interface PeriodWrites<Item, SaveInput, EndInput> {
  saveWrite: WriteDefinition<SaveInput>;
  getSavedItem: (input: SaveInput) => Item;
  endWrite: WriteDefinition<EndInput>;
  getEndedItem: (input: EndInput) => Item;
}

/** Saving puts a record in the `current` list, and ending moves it to the `past` list. */
export function buildPeriodUpdates<
  Item extends {id: string},
  SaveInput,
  EndInput,
>({
  saveWrite,
  getSavedItem,
  endWrite,
  getEndedItem,
}: PeriodWrites<Item, SaveInput, EndInput>): Record<
  ListPeriod,
  OptimisticUpdate<Item[]>[]
> {
  return {
    current: [
      onWrite(saveWrite, (items: Item[], input) =>
        upsertById(items, getSavedItem(input)),
      ),
      onWrite(endWrite, (items: Item[], input) =>
        omitById(items, getEndedItem(input).id),
      ),
    ],
    past: [
      onWrite(endWrite, (items: Item[], input) =>
        upsertById(items, getEndedItem(input)),
      ),
    ],
  };
}
