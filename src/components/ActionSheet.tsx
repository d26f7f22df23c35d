import type {ComponentProps} from 'react';
import {BottomSheet} from './BottomSheet';
import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';

export type SheetAction = Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'title' | 'subtitle' | 'isDestructive' | 'disabled'
> & {
  onPress: () => void;
};

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** What can be done with one record. Mount it while it is open; it closes before an action runs. */
export function ActionSheet({
  title,
  subtitle,
  actions,
  onClose,
}: ActionSheetProps) {
  return (
    <BottomSheet isVisible title={title} subtitle={subtitle} onClose={onClose}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            {...action}
            key={action.title}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
