import {damageActions, type DamageNotePayload, type Product} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Segmented, TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGo} from '../../hooks/useGo';
import {useHeldProducts} from '../../hooks/useHeldProducts';
import {useTable} from '../../hooks/workspace';
import {FormPage} from '../shared/FormPage';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {LineEditor} from '../shared/LineEditor';
import {useProductWords} from '../shared/useProductWords';

export function DamageNoteForm({initial}: {initial?: Partial<DamageNotePayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const words = useProductWords();
  const form = useCommandForm(
    'damageNote',
    {action: 'markDamaged', reason: '', lines: [], ...initial},
    ({id}) => go.instead('DamageNote', {id}),
  );
  const warehouse = useField(form.control, 'warehouseId');
  const action = useField(form.control, 'action');
  const reason = useField(form.control, 'reason');
  const lines = useField(form.control, 'lines');
  const levels = useTable('stock')[warehouse.value];
  const held = useHeldProducts(levels);
  const source = action.value === 'markDamaged' ? 'qty' : 'damaged';
  const offered = useMemo(
    () => held.filter(({id}) => levels?.[id]?.[source]),
    [held, levels, source],
  );

  function capOf({id}: Product): {qty: number; text: string} {
    const count = levels?.[id]?.[source] ?? 0;
    return {
      qty: count,
      text: t(source === 'qty' ? 'stock.inStock' : 'stock.damage.count', {count}),
    };
  }

  function sendBack(): void {
    const broken = lines.value.map(line => ({...line, reason: 'broken' as const}));
    go.instead('PurchaseReturnForm', {initial: {warehouseId: warehouse.value, lines: broken}});
  }

  return (
    <FormPage
      scroll={false}
      title={t('stock.damage.title')}
      form={form}
      saveLabel={t(`stock.damage.post.${action.value}`)}
      summary={useGoodsSummary(lines.value)}>
      <LineEditor
        {...lines}
        qtyKey="qty"
        newLine={({id}, qty) => ({productId: id, qty})}
        products={offered}
        productDetailOf={product => capOf(product).text}
        notOfferedText={({name}) =>
          t(source === 'qty' ? 'stock.noneHere' : 'stock.damage.noneHere', {name})
        }
        lookOf={(line, product) => ({detail: words.cases(line.qty, product), cap: capOf(product)})}
        above={
          <>
            <Segmented
              options={damageActions.map(value => ({
                value,
                label: t(`stock.damage.actions.${value}`),
              }))}
              hint={t(`stock.damage.hints.${action.value}`)}
              {...action}
            />
            <FixedWarehouseChoice label={t('stock.warehouse')} {...warehouse} />
            <TextField label={t('kit.reason')} {...reason} />
          </>
        }
        below={
          action.value === 'writeOff' && (
            <Button
              variant="plain"
              icon="truck-minus"
              label={t('stock.damage.sendBack')}
              onPress={sendBack}
            />
          )
        }
      />
    </FormPage>
  );
}
