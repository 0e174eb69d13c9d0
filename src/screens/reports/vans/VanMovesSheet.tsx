import type {VanMove} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, Sheet} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';

type Props = {title: string; moves: VanMove[]; onClose(): void};

const looks = {
  vanLoad: {screen: 'VanLoad', icon: 'tray-arrow-down', tone: 'good'},
  order: {screen: 'Order', icon: 'receipt-text', tone: 'accent'},
  orderCancel: {screen: 'Order', icon: 'cancel', tone: 'quiet'},
  salesReturn: {screen: 'SalesReturn', icon: 'keyboard-return', tone: 'warning'},
  orderRestored: {screen: 'Order', icon: 'receipt-text', tone: 'accent'},
  notTaken: {screen: 'Order', icon: 'keyboard-return', tone: 'warning'},
  pickedTwice: {screen: 'Order', icon: 'tray-arrow-down', tone: 'warning'},
  salesReturnVoid: {screen: 'SalesReturn', icon: 'cancel', tone: 'quiet'},
  vanUnload: {screen: 'VanLoad', icon: 'tray-arrow-up', tone: 'good'},
  vanLoss: {screen: 'VanLoad', icon: 'alert-circle', tone: 'bad'},
  stockCount: {screen: 'StockCount', icon: 'clipboard-list', tone: 'warning'},
} as const;

export function VanMovesSheet({title, moves, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();

  function open({kind, documentId}: VanMove): void {
    onClose();
    go.to(looks[kind].screen, {id: documentId});
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {moves.map((move, index) => (
          <ListRow
            key={index}
            icon={looks[move.kind].icon}
            tone={looks[move.kind].tone}
            title={t(`stock.moveKinds.${move.kind}`)}
            detail={`${move.number} · ${format.dateTime(move.at)}`}
            trailing={(move.qty > 0 ? '+' : '−') + format.number(Math.abs(move.qty))}
            onPress={() => open(move)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
