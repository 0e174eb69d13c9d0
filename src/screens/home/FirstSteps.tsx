import type {Books} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {ListRow, RowGroup, SectionTitle} from '../../components';
import {selectBooks} from '../../features/books';
import {useGo} from '../../hooks/useGo';
import {useAppSelector} from '../../hooks/workspace';
import {ImportInvitation} from '../catalogue/import/ImportInvitation';

const steps = [
  {table: 'warehouses', icon: 'warehouse', form: 'WarehouseForm'},
  {table: 'products', icon: 'bottle-wine', form: 'ProductForm'},
  {table: 'suppliers', icon: 'factory', form: 'SupplierForm'},
  {table: 'purchaseOrders', icon: 'truck-delivery', form: 'PurchaseOrderForm'},
] as const;

function has(books: Books, table: keyof Books): boolean {
  return Object.keys(books[table]).length > 0;
}

/** A company that has ever had stock is past its first steps. */
const selectStepsLeft = createSelector([selectBooks], books =>
  has(books, 'stock') ? [] : steps.filter(step => !has(books, step.table)),
);

/** Leads a new company to its first purchase order. */
export function FirstSteps(): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const left = useAppSelector(selectStepsLeft, shallowEqual);
  if (left.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('home.firstSteps', {done: steps.length - left.length, all: steps.length})}
      />
      <RowGroup>
        {steps.map(step => {
          const title = t(`home.steps.${step.table}.title`);
          return left.includes(step) ? (
            <ListRow
              key={step.table}
              icon={step.icon}
              tone={step === left[0] ? 'accent' : 'quiet'}
              title={title}
              detail={t(`home.steps.${step.table}.text`)}
              onPress={() => go.to(step.form, {})}
            />
          ) : (
            <ListRow
              key={step.table}
              icon="check"
              tone="good"
              title={title}
              detail={t('kit.done')}
            />
          );
        })}
      </RowGroup>
      {left.some(step => step.table === 'products') && <ImportInvitation />}
    </>
  );
}
