import {importLimits, type ImportKind} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, ResultHead, RowGroup} from '../../components';
import {FixedWarehouseChoice} from '../shared/goods/FixedWarehouseChoice';
import {PriceListChoice} from '../shared/PriceListChoice';
import {FailureNotice} from './FailureNotice';
import {StepPage} from './StepPage';
import type {Import} from './useImport';

type Props = {
  kind: ImportKind;
  failure: Import['failure'];
  /** Where imported stock is. */
  warehouse: {value: string | undefined; onChange(id: string): void};
  /** What a product file's prices are for. */
  priceList: {value: string | undefined; onChange(id: string | null): void};
  onPick(): Promise<void>;
};

export function FileStep({kind, failure, warehouse, priceList, onPick}: Props): ReactElement {
  const {t} = useTranslation();
  const isStock = kind === 'stock';
  return (
    <StepPage
      kind={kind}
      step="file"
      action={{icon: 'folder-open-outline', label: t('imports.chooseFile'), onPress: onPick}}
      obstacle={isStock && !warehouse.value ? t('imports.chooseWarehouse') : null}>
      <FailureNotice failure={failure} />
      <ResultHead
        icon="file-upload-outline"
        tone="accent"
        title={t(`imports.${kind}.pickTitle`)}
        detail={t('imports.pickText', importLimits)}
      />
      {isStock && <FixedWarehouseChoice label={t('stock.warehouse')} {...warehouse} />}
      {kind === 'products' && <PriceListChoice label={t('imports.pricesFor')} {...priceList} />}
      <RowGroup>
        <ListRow
          icon="table"
          title={t(`imports.${kind}.needs`)}
          detail={t(`imports.${kind}.needsText`)}
        />
        <ListRow
          icon="update"
          title={t(`imports.${kind}.matches`)}
          detail={t(`imports.${kind}.matchesText`)}
        />
        <ListRow
          icon="eye-check-outline"
          title={t('imports.checkFirst')}
          detail={t('imports.checkFirstText')}
        />
      </RowGroup>
    </StepPage>
  );
}
