import {
  firmKey,
  nameKey,
  supplierDefaults,
  type Books,
  type PackagingType,
  type ProductFields,
  type Supplier,
} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import type {Notation} from '../cells/amounts';
import {readName} from '../cells/plainCells';
import type {Line} from '../Line';
import {NamedRows} from '../NamedRows';
import {given} from '../Plan';

/** Finds the supplier and the packaging that a row names, and makes those that are new. */
export class Links {
  readonly suppliers: NamedRows<Supplier>;
  readonly packagingTypes: NamedRows<PackagingType>;

  constructor(
    books: Books,
    private readonly notation: Notation,
  ) {
    this.suppliers = new NamedRows(books.suppliers, firmKey);
    this.packagingTypes = new NamedRows(books.packagingTypes, nameKey);
  }

  of(line: Line): Partial<ProductFields> {
    return given({
      supplierId: this.supplierOf(line)?.id,
      packagingTypeId: this.packagingOf(line, 'packaging', 'deposit')?.id,
      casePackagingTypeId: this.packagingOf(line, 'casePackaging', 'caseDeposit')?.id,
    });
  }

  private supplierOf(line: Line): Supplier | undefined {
    const name = line.optional('supplier', readName);
    if (!name || !nameKey(name)) return undefined;
    return (
      this.suppliers.find(name) ?? this.suppliers.add({...supplierDefaults, id: randomUUID(), name})
    );
  }

  /** New packaging needs its deposit. Known packaging keeps its own. */
  private packagingOf(
    line: Line,
    field: 'packaging' | 'casePackaging',
    depositField: 'deposit' | 'caseDeposit',
  ): PackagingType | undefined {
    const name = line.optional(field, readName);
    if (!name || !nameKey(name)) return undefined;
    const known = this.packagingTypes.find(name);
    if (known) return known;
    const depositCents = line.cents('optional', depositField, this.notation);
    if (depositCents === undefined) return line.warn(field, {reason: 'unknownPackaging'});
    return this.packagingTypes.add({
      id: randomUUID(),
      name,
      depositCents,
      replacedDeposits: [],
      archived: false,
    });
  }
}
