import {caseSizeOf, limits, unloadRests, type CheckedQty} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertText, Card, ListRow, Segmented, Stepper} from '../../components';
import {withTyped} from '../../features/count';
import type {Draft} from '../../hooks/useDraft';
import {useRow} from '../../hooks/workspace';
import {CasesAndLoose} from '../shared/CasesAndLoose';
import {useProductWords} from '../shared/useProductWords';
import type {LoadDraft} from './useLoadCount';
import {restKeyOf, type UnloadLine} from './useUnloadLines';

type Props = {
  draft: Draft<LoadDraft>;
  line: UnloadLine;
  /** Before anything is counted, all of a line would be its rest. */
  asksForRest: boolean;
};

/** What came off of one thing, and where the rest of it is. */
export function UnloadLineCard({draft, line, asksForRest}: Props): ReactElement {
  const {t} = useTranslation();
  const {section, id, name, held, requested, qty, rest} = line;
  const words = useProductWords();
  const product = useRow('products', id);
  const hasCases = !!product && caseSizeOf(product) !== null;
  const others = held - qty;
  const qtyLeft = Math.min(line.qtyLeft ?? 0, others);
  const detail = [
    t('vans.shouldHold', {count: held}),
    requested !== held && t('vans.requested', {count: requested}),
  ];

  function setQty(typed: number): void {
    draft.update(before =>
      section === 'lines'
        ? withTyped(before, id, {qty: typed})
        : {...before, [section]: {...before[section], [id]: typed}},
    );
  }

  function answer(given: Required<Omit<CheckedQty, 'qty'>>): void {
    draft.update(before => ({...before, rests: {...before.rests, [restKeyOf(line)]: given}}));
  }

  return (
    <Card tone={others < 0 ? 'bad' : undefined}>
      <ListRow
        title={name}
        detail={detail.filter(Boolean).join('\n')}
        trailing={
          hasCases ? (
            words.cases(held, product)
          ) : (
            <Stepper compact label={name} value={qty} max={limits.qty} onChange={setQty} />
          )
        }
      />
      {hasCases && <CasesAndLoose product={product} subject={name} value={qty} onChange={setQty} />}
      {others < 0 && (
        <AlertText variant="detail" tone="bad">
          {t('problems.emptiesShort', {name, held})}
        </AlertText>
      )}
      {asksForRest && others > 0 && (
        <Segmented
          label={t('vans.whereIsRest', {count: others})}
          options={unloadRests.map(value => ({value, label: t(`vans.rests.${value}`)}))}
          value={rest}
          onChange={choice => answer({rest: choice, qtyLeft: 0})}
        />
      )}
      {rest === 'missing' && others > 1 && (
        <ListRow
          title={t('vans.stillOnVan')}
          detail={t('reports.vans.missing', {count: others - qtyLeft})}
          trailing={
            <Stepper
              compact
              label={t('vans.stillOnVan')}
              value={qtyLeft}
              max={others}
              onChange={typed => answer({rest, qtyLeft: typed})}
            />
          }
        />
      )}
    </Card>
  );
}
