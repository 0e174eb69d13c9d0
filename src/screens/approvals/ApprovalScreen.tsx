import type {ReactElement} from 'react';
import type {ToDecide} from '../../params/approvals';
import {RecoveryScreen} from '../sales/returns/RecoveryScreen';
import {WithRecord} from '../shared/WithRecord';
import {CustomerApproval} from './CustomerApproval';
import {IouApproval} from './IouApproval';
import {PhotoApproval} from './PhotoApproval';

/** A van load is decided on its own screen, where it is scanned. */
export function ApprovalScreen({kind, id}: ToDecide): ReactElement {
  switch (kind) {
    case 'customers':
      return (
        <WithRecord table={kind} id={id}>
          {customer => <CustomerApproval customer={customer} />}
        </WithRecord>
      );
    case 'ious':
      return (
        <WithRecord table={kind} id={id}>
          {iou => <IouApproval iou={iou} />}
        </WithRecord>
      );
    case 'deliveries':
      return (
        <WithRecord table={kind} id={id}>
          {delivery => <PhotoApproval delivery={delivery} />}
        </WithRecord>
      );
    case 'recoveries':
      return <RecoveryScreen id={id} />;
  }
}
