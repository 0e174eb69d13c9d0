import type {Decision, Document, TypeCount, Voiding} from '@draybook/domain';
import {time} from '../csv';
import type {Columns} from '../CsvFile';
import type {Names} from '../names';
import type {OnDocument} from '../sources';

export function documentColumns(names: Names): Columns<Document> {
  return {
    Number: row => row.number,
    Time: row => time(row.createdAt),
    'Entered by': row => names.person(row.createdBy),
  };
}

export function voidColumns(names: Names): Columns<Voiding> {
  return {
    Voided: row => time(row.voidedAt),
    'Voided by': row => names.person(row.voidedBy),
    'Void reason': row => row.voidReason,
  };
}

export function decisionColumns(names: Names): Columns<Decision> {
  return {
    Decided: row => time(row.decidedAt),
    'Decided by': row => names.person(row.approverId),
    'Reject reason': row => row.rejectReason,
  };
}

export function customerColumns<Row>(
  names: Names,
  idOf: (row: Row) => string | null,
): Columns<Row> {
  return {
    Customer: row => names.store(idOf(row))?.name,
    'Customer number': row => names.store(idOf(row))?.customerNumber,
  };
}

/** The first columns of a store's document. */
export function storeDocumentColumns(names: Names): Columns<Document & {customerId: string}> {
  return {
    ...documentColumns(names),
    ...customerColumns<{customerId: string}>(names, row => row.customerId),
  };
}

export function productColumns<Row>(names: Names, idOf: (row: Row) => string): Columns<Row> {
  return {
    Product: row => names.product(idOf(row))?.name,
    'Item number': row => names.product(idOf(row))?.itemNumber,
    Barcode: row => names.product(idOf(row))?.barcode,
  };
}

export const lineColumns: Columns<OnDocument<unknown>> = {
  Number: ({document}) => document.number,
  Time: ({document}) => time(document.createdAt),
};

export function productLineColumns(names: Names): Columns<OnDocument<{productId: string}>> {
  return {
    ...lineColumns,
    ...productColumns<OnDocument<{productId: string}>>(names, ({line}) => line.productId),
  };
}

/** For a line of packaging or caps. */
export function piecesColumns(names: Names): Columns<OnDocument<TypeCount>> {
  return {...lineColumns, Type: ({line}) => names.type(line.typeId), Pieces: ({line}) => line.qty};
}
