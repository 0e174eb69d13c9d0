import {carriedBy, packsOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {useTable} from '../../hooks/workspace';
import {ExchangeEditor} from '../empties/ExchangeEditor';
import type {ArrivalDraft, ReviewLine} from './arrivalDraft';

type Props = {draft: Draft<ArrivalDraft>; lines: ReviewLine[]; warehouseId: string};

export function ArrivalPackaging({draft, lines, warehouseId}: Props): ReactElement {
  const products = useTable('products');
  const {packaging, handedBack} = useDraftValue(draft, whole => whole);
  const carried = carriedBy(lines, packsOf(lines.flatMap(line => products[line.productId] ?? [])));
  return (
    <ExchangeEditor
      warehouseId={warehouseId}
      carried={carried}
      before={{packaging: carried, handedBack: []}}
      stated={{packaging, handedBack}}
      onChange={stated => draft.update(before => ({...before, ...stated}))}
    />
  );
}
