import type {ImportKind} from '@draybook/domain';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showDone, showProblem} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useGo} from '../../hooks/useGo';
import type {ListName} from '../../params';
import {ColumnsStep} from './ColumnsStep';
import {FileStep} from './FileStep';
import {ImportProgress} from './ImportProgress';
import {ReviewStep} from './ReviewStep';
import {useImport} from './useImport';

const listOf: Record<ImportKind, ListName> = {
  products: 'Products',
  customers: 'Customers',
  stock: 'Stock',
};

export function ImportScreen({
  kind,
  ...params
}: {
  kind: ImportKind;
  priceListId?: string;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const {pickSpreadsheet} = useDevice();
  const [warehouseId, setWarehouseId] = useState(useFixedWarehouses()[0]?.id);
  const [priceListId, setPriceListId] = useState(params.priceListId);
  const {read, mapping, options, work, sent, failure, open, answer, map, refresh, save} = useImport(
    kind,
    kind === 'stock'
      ? {warehouseId, reason: t('imports.openingStock')}
      : {priceListId, reason: t('imports.fields.openingBalance')},
  );
  const [isReviewing, setReviewing] = useState(false);

  // From the review, back leads to the columns. Going to a list still leaves.
  usePreventRemove(isReviewing && !work, ({data: {action}}) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setReviewing(false);
  });

  async function pick(): Promise<void> {
    const file = await pickSpreadsheet().catch(() => showProblem(t('imports.pickFailed')));
    if (file) await open(file);
  }

  async function confirm(count: number): Promise<void> {
    if (!(await save())) return;
    showDone(t(`imports.${kind}.done`, {count}));
    // A long import goes on after the user has left.
    if (navigation.isFocused()) go.toList(listOf[kind]);
  }

  if (work) return <ImportProgress kind={kind} work={work} sent={sent} />;
  if (!read)
    return (
      <FileStep
        kind={kind}
        warehouse={{value: warehouseId, onChange: setWarehouseId}}
        priceList={{value: priceListId, onChange: id => setPriceListId(id ?? undefined)}}
        failure={failure}
        onPick={pick}
      />
    );
  if (isReviewing)
    return (
      <ReviewStep
        kind={kind}
        options={options}
        onAnswer={answer}
        preview={read.preview}
        failure={failure}
        onImport={confirm}
      />
    );
  return (
    <ColumnsStep
      kind={kind}
      fileName={read.file.name}
      preview={read.preview}
      mapping={mapping}
      failure={failure}
      onPick={pick}
      onSheet={sheet => open(read.file, sheet)}
      onMap={map}
      onReview={async () => setReviewing(await refresh())}
    />
  );
}
