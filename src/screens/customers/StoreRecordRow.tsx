import type {Rows} from '@draybook/domain';
import type {ReactElement} from 'react';
import {AdjustmentRow} from '../sales/corrections/AdjustmentRow';
import {RefundRow} from '../sales/corrections/RefundRow';
import {IouRow} from '../sales/money/IouRow';
import {PaymentRow} from '../sales/money/PaymentRow';
import {OrderRow} from '../sales/orders/OrderRow';
import {RecoveryRow} from '../sales/returns/RecoveryRow';
import {SalesReturnRow} from '../sales/returns/SalesReturnRow';
import type {StoreTable} from './storeActions';
import {VisitRow} from './VisitRow';

const renderers: {[Table in StoreTable]: (row: Rows[Table]) => ReactElement} = {
  orders: order => <OrderRow isAtStore order={order} />,
  payments: payment => <PaymentRow isAtStore payment={payment} />,
  ious: iou => <IouRow isAtStore iou={iou} />,
  salesReturns: salesReturn => <SalesReturnRow isAtStore salesReturn={salesReturn} />,
  recoveries: recovery => <RecoveryRow isAtStore recovery={recovery} />,
  refunds: refund => <RefundRow isAtStore refund={refund} />,
  adjustments: adjustment => <AdjustmentRow adjustment={adjustment} />,
  visits: visit => <VisitRow isAtStore visit={visit} />,
};

type Props<Table extends StoreTable> = {table: Table; row: Rows[Table]};

export function StoreRecordRow<Table extends StoreTable>({table, row}: Props<Table>): ReactElement {
  return renderers[table](row);
}
