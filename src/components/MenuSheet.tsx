import {useRef, type ReactElement} from 'react';
import type {Action} from './Button';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';
import {Sheet} from './Sheet';
import {afterSheetCloses} from './sheetTurn';

export type MenuAction = Required<Action> & {detail?: string; danger?: boolean};

type Props = {title?: string; actions: MenuAction[]; onClose(): void};

/** It closes before the action runs, so an action may open another sheet or the share sheet. */
export function MenuSheet({title, actions, onClose}: Props): ReactElement {
  const hasChosen = useRef(false);

  function choose(action: MenuAction): void {
    if (hasChosen.current) return;
    hasChosen.current = true;
    onClose();
    afterSheetCloses(action.onPress);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            label={action.label}
            title={action.label}
            detail={action.detail}
            icon={action.icon}
            tone={action.danger ? 'bad' : 'accent'}
            onPress={() => choose(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
