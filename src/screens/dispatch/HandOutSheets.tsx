import {shareOut, type Order, type Share} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import type {Action} from '../../components';
import {useGo} from '../../hooks/useGo';
import type {SendOptions} from '../../hooks/useSend';
import {DriverSheet} from '../deliveries/DriverSheet';
import {MismatchSheet, type Mismatch} from './MismatchSheet';
import {ShareOutSheet} from './ShareOutSheet';

type Props = Pick<SendOptions, 'draft'> & {
  orders: Order[];
  picked: Mismatch[];
  giveUp: Action;
  onClose(): void;
};

/** The steps from a counted pick list to its driver. */
export function HandOutSheets({orders, picked, draft, giveUp, onClose}: Props): ReactElement {
  const go = useGo();
  const [sharedOut, setSharedOut] = useState<Share[] | null>(null);
  const mismatches = picked.filter(line => line.qty !== line.qtyExpected);
  const isOver = mismatches.some(line => line.qty > line.qtyExpected);

  if (isOver || picked.every(line => line.qty === 0))
    return (
      <MismatchSheet lines={mismatches} onSendShort={null} giveUp={giveUp} onClose={onClose} />
    );
  if (mismatches.length > 0 && !sharedOut)
    return (
      <ShareOutSheet orders={orders} picked={picked} onShared={setSharedOut} onClose={onClose} />
    );
  return (
    <DriverSheet
      loads={sharedOut ?? shareOut(orders, picked)}
      draft={draft}
      onSent={go.back}
      onClose={onClose}
    />
  );
}
