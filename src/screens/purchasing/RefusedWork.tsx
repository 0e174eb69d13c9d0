import type {ReactElement} from 'react';
import {OutboxCard} from '../shared/unsent/OutboxCard';
import {useRefusedWork} from './useRefusedWork';

export function RefusedWork({recordId}: {recordId: string}): ReactElement {
  return (
    <>
      {useRefusedWork(recordId).map(item => (
        <OutboxCard key={item.id} item={item} />
      ))}
    </>
  );
}
