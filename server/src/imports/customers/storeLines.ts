import {customerFields, field, type CellFault, type Customer} from '@draybook/domain';
import type {z} from 'zod';
import type {Notation} from '../cells/amounts';
import {readNumber} from '../cells/barcodeCells';
import {readName, readPhone, readYesOrNo, textReader} from '../cells/plainCells';
import type {Cell} from '../files/sheet';
import type {Line} from '../Line';
import {given} from '../Plan';

/** What one row says of its store. A field that the row leaves empty is left out. */
export type StoreLine = {line: Line; fields: Partial<Customer> & {name: string}};

/** As a store, the last row of a debtors' report would owe everyone's debts a second time. */
const TOTAL = /^((grand |sub ?-?)?total(s|es)?( general| clientes| customers)?|sumas?):?$/i;

function degreesReader(schema: z.ZodNumber): (cell: Cell) => number | CellFault {
  return cell =>
    schema.safeParse(Number(String(cell).replace(',', '.').replace(/^[−–]/, '-'))).data ?? {
      reason: 'notAPosition',
    };
}

function positionOf(line: Line): Partial<Customer> {
  const lat = line.optional('latitude', degreesReader(field.latitude));
  const lng = line.optional('longitude', degreesReader(field.longitude));
  return lat === undefined || lng === undefined ? {} : {lat, lng};
}

/** Undefined for a row that is skipped. */
export function readStoreLine(line: Line, notation: Notation): StoreLine | undefined {
  const {contact, address, driverNote} = customerFields.shape;
  const name = line.required('name', readName);
  if (name === undefined) return undefined;
  if (TOTAL.test(name) && line.cell('phone') === '') return line.skip('name', {reason: 'totalRow'});
  const fields = given({
    customerNumber: line.optional('customerNumber', readNumber),
    phone: line.optional('phone', readPhone),
    contact: line.optional('contact', textReader(contact)),
    address: line.optional('address', textReader(address)),
    driverNote: line.optional('driverNote', textReader(driverNote)),
    creditLimitCents: line.cents('optional', 'creditLimit', notation),
    archived: line.optional('archived', readYesOrNo),
  });
  return {line, fields: {name, ...fields, ...positionOf(line)}};
}
