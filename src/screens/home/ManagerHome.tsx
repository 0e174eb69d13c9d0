import type {ReactElement} from 'react';
import {Row} from '../../components';
import {ApprovalsStat} from '../approvals/ApprovalsStat';
import {StrandedDeliveries} from '../dispatch/StrandedDeliveries';
import {UnlistedCounts} from '../purchasing/UnlistedCounts';
import {TodayStats} from '../reports/TodayStats';
import {ArrivalsStat} from './ArrivalsStat';
import {DispatchStat} from './DispatchStat';
import {FirstSteps} from './FirstSteps';
import {HeldCash} from './HeldCash';
import {NextAtDock} from './NextAtDock';
import {StoreTiles} from './StoreTiles';
import {UnsentNotice} from './UnsentNotice';
import {WarehouseTiles} from './WarehouseTiles';

export function ManagerHome(): ReactElement {
  return (
    <>
      <UnsentNotice />
      <StrandedDeliveries />
      <UnlistedCounts />
      <FirstSteps />
      <TodayStats>
        <ApprovalsStat />
      </TodayStats>
      <Row even>
        <ArrivalsStat />
        <DispatchStat />
      </Row>
      <HeldCash />
      <StoreTiles />
      <WarehouseTiles />
      <NextAtDock />
    </>
  );
}
