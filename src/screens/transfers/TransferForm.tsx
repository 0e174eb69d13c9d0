import {forSaleOf, transferPayload, type TransferPayload} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button, ConfirmSheet, Footer, Notice, Page} from '../../components';
import {useDraftValue} from '../../hooks/useDraft';
import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useGo} from '../../hooks/useGo';
import {useSend} from '../../hooks/useSend';
import {useTable} from '../../hooks/workspace';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {StockLineEditor} from '../shared/goods/StockLineEditor';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {ScreenHeader} from '../shared/ScreenHeader';
import {useTransferDraft} from './useTransferDraft';

const ends = ['fromId', 'toId'] as const;

export function TransferForm({refused}: {refused?: TransferPayload}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const stock = useTable('stock');
  const hasTwoWarehouses = useFixedWarehouses().length > 1;
  const draft = useTransferDraft(refused);
  const transfer = useDraftValue(draft, whole => whole);
  const {fromId, lines} = transfer;
  const summary = useGoodsSummary(lines);
  const [hasTried, setTried] = useState(false);
  const [isDiscarding, setDiscarding] = useState(false);

  const {error} = transferPayload.safeParse(transfer);
  const errors = hasTried && error ? z.flattenError(error).fieldErrors : {};
  const isShort = lines.some(line => line.qty > forSaleOf(stock, fromId, line.productId));

  function change(fields: Partial<TransferPayload>): void {
    draft.update(before => ({...before, ...fields}));
  }

  async function sendGoods(): Promise<void> {
    setTried(!!error);
    if (!error && (await send('transfer', {...transfer, handedOver: true}, {draft})))
      go.instead('Transfer', {id: transfer.id, isJustSent: true});
  }

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={t(refused ? 'transfers.transfer' : 'transfers.new')}
          subtitle={lines.length > 0 ? t('transfers.draftSaved') : undefined}
          menu={[
            lines.length > 0 && {
              icon: 'delete-outline',
              danger: true,
              label: t('transfers.discardDraft'),
              onPress: () => setDiscarding(true),
            },
          ]}
        />
      }
      footer={
        <Footer summary={summary} reason={isShort ? t('stock.fixShortLines') : null}>
          <Button label={t('transfers.send')} disabled={isShort} onPress={sendGoods} />
        </Footer>
      }>
      <StockLineEditor
        warehouseId={fromId}
        value={lines}
        onChange={next => change({lines: next})}
        error={errors.lines?.[0]}
        above={
          <>
            {!hasTwoWarehouses && (
              <Notice title={t('transfers.needsTwo')} detail={t('transfers.needsTwoText')} />
            )}
            {ends.map(end => (
              <FixedWarehouseChoice
                key={end}
                label={t(`transfers.ends.${end}`)}
                value={transfer[end]}
                onChange={id => change({[end]: id})}
                error={errors[end]?.[0]}
              />
            ))}
          </>
        }
      />
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('transfers.discardDraft')}
          text={t('transfers.discardDraftText')}
          confirmLabel={t('kit.discard')}
          onConfirm={() => {
            draft.discard();
            go.back();
          }}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
}
