import type {Books, ImportKind} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {
  Column,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  SectionTitle,
  type IconName,
} from '../../components';
import {selectBooks} from '../../features/books';
import {useGo, type Go} from '../../hooks/useGo';
import {useAppSelector} from '../../hooks/workspace';

type Step = {
  table: 'warehouses' | 'suppliers' | 'purchaseOrders' | ImportKind;
  icon: IconName;
  start(go: Go): void;
  /** The file that does the step at one go. */
  file?: ImportKind;
};

const steps: Step[] = [
  {table: 'warehouses', icon: 'warehouse', start: go => go.to('WarehouseForm', {})},
  {table: 'products', icon: 'bottle-wine', start: go => go.to('ProductForm', {}), file: 'products'},
  {table: 'customers', icon: 'store', start: go => go.to('CustomerForm', {}), file: 'customers'},
  {table: 'suppliers', icon: 'factory', start: go => go.to('SupplierForm', {})},
  {table: 'stock', icon: 'barcode-scan', start: go => go.toList('StockCounts'), file: 'stock'},
  {table: 'purchaseOrders', icon: 'truck-delivery', start: go => go.to('PurchaseOrderForm', {})},
];

function has(books: Books, table: keyof Books): boolean {
  return Object.keys(books[table]).length > 0;
}

/** A company that has goods, and either sells or receives them, is past its first steps. */
const selectStepsLeft = createSelector([selectBooks], books =>
  has(books, 'stock') && (has(books, 'receipts') || has(books, 'customers'))
    ? []
    : steps.filter(step => !has(books, step.table)),
);

function StepRow({
  step: {table, icon, start, file},
  isNext,
}: {
  step: Step;
  isNext: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Row>
      <Column grow>
        <ListRow
          icon={icon}
          tone={isNext ? 'accent' : 'quiet'}
          title={t(`home.steps.${table}.title`)}
          detail={t(`home.steps.${table}.text`)}
          trailing={file ? <></> : undefined}
          onPress={() => start(go)}
        />
      </Column>
      {file && (
        <IconButton
          variant="soft"
          icon="file-upload-outline"
          label={t(`imports.${file}.title`)}
          onPress={() => go.to('Import', {kind: file})}
        />
      )}
    </Row>
  );
}

/** Leads a new company through moving in, by hand or from files. */
export function FirstSteps(): ReactElement | null {
  const {t} = useTranslation();
  const left = useAppSelector(selectStepsLeft, shallowEqual);
  if (left.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('home.firstSteps', {done: steps.length - left.length, all: steps.length})}
      />
      <RowGroup>
        {steps.map(step =>
          left.includes(step) ? (
            <StepRow key={step.table} step={step} isNext={step === left[0]} />
          ) : (
            <ListRow
              key={step.table}
              icon="check"
              tone="good"
              title={t(`home.steps.${step.table}.title`)}
              detail={t('kit.done')}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
