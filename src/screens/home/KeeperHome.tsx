import type {ReactElement} from 'react';
import {Row} from '../../components';
import {ApprovalsStat} from '../approvals/ApprovalsStat';
import {StrandedDeliveries} from '../dispatch/StrandedDeliveries';
import {UnlistedCounts} from '../purchasing/UnlistedCounts';
import {ArrivalsStat} from './ArrivalsStat';
import {HeldCash} from './HeldCash';
import {NextAtDock} from './NextAtDock';
import {UnsentNotice} from './UnsentNotice';
import {WarehouseTiles} from './WarehouseTiles';

export function KeeperHome(): ReactElement {
  return (
    <>
      <Row even>
        <ArrivalsStat />
        <ApprovalsStat />
      </Row>
      <UnsentNotice />
      <StrandedDeliveries />
      <UnlistedCounts />
      <WarehouseTiles />
      <NextAtDock />
      <HeldCash />
    </>
  );
}
