import {levelOf, type CheckedQty, type VanLoad} from '@draybook/domain';
import {expectedOrCounted, lineOf} from '../../features/count';
import {useRow, useTable} from '../../hooks/workspace';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import {useTypeName} from '../shared/useTypeName';
import type {LoadDraft} from './useLoadCount';

export const unloadSections = ['lines', 'damaged', 'empties'] as const;

export type UnloadLine = CheckedQty & {
  section: (typeof unloadSections)[number];
  /** Of the product, or of the type of packaging or cap. */
  id: string;
  name: string;
  held: number;
  requested: number;
};

export const restKeyOf = (line: Pick<UnloadLine, 'section' | 'id'>): string =>
  `${line.section}/${line.id}`;

/** All that the van should hold, beside the request and what the approver has said so far. */
export function useUnloadLines(
  load: VanLoad,
  count: LoadDraft,
  expected: ExpectedLine[],
): UnloadLine[] {
  const {vanId} = load;
  const stock = useTable('stock');
  const products = useTable('products');
  const typeNameOf = useTypeName();
  const empties = useRow('vanHoldings', vanId)?.counts ?? {};

  function lineIn(section: UnloadLine['section'], id: string, held: number): UnloadLine {
    const asked =
      section === 'empties'
        ? load.empties.find(line => line.typeId === id)
        : load[section].find(line => line.productId === id);
    const requested = asked?.qtyRequested ?? 0;
    const counted = section === 'lines' ? lineOf(count, id).qty : count[section][id];
    const name = products[id]?.name ?? typeNameOf(id);
    const qty = counted ?? Math.min(held, requested);
    return {section, id, name, held, requested, qty, ...count.rests[restKeyOf({section, id})]};
  }

  return [
    ...expectedOrCounted(count, expected).map(({productId: id}) =>
      lineIn('lines', id, levelOf(stock, vanId, id).qty),
    ),
    ...Object.entries(stock[vanId] ?? {})
      .filter(([, level]) => level.damaged > 0)
      .map(([id, level]) => lineIn('damaged', id, level.damaged)),
    ...Object.entries(empties)
      .filter(([, held]) => held > 0)
      .map(([id, held]) => lineIn('empties', id, held)),
  ];
}
