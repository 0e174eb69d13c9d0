import {useState, type ComponentType, type ReactElement} from 'react';
import type {ListOpening, ListStart} from '../params/lists';

type Props = {list: ComponentType<ListStart>; opening: ListOpening | undefined};

/** A link such as "To approve 3" starts its list afresh. A tab returns to the list as it was left. */
export function OpenedList({list: List, opening}: Props): ReactElement {
  const [last, setLast] = useState(opening);
  if (opening && opening.id !== last?.id) setLast(opening);
  return <List key={last?.id} {...last?.start} />;
}
