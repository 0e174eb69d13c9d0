import type {ReactElement} from 'react';
import {useWorkspace} from '../../hooks/workspace';
import {WithRecord} from '../shared/WithRecord';
import {OpenVisit} from './OpenVisit';
import {VisitReport} from './VisitReport';

export function VisitScreen({id}: {id: string}): ReactElement {
  const {userId} = useWorkspace();
  return (
    <WithRecord table="visits" id={id}>
      {visit =>
        visit.userId === userId && !visit.checkOutAt ? (
          <OpenVisit visit={visit} />
        ) : (
          <VisitReport visit={visit} />
        )
      }
    </WithRecord>
  );
}
