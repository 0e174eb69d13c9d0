import type {Demo} from './Demo';
import {casePriceOf, drinks, type Drink} from './drinks';

const deposits = {'Glass bottle': 10, Crate: 150, Keg: 3000};

function packagingOf({unit, category}: Drink): string | null {
  if (unit === 'keg') return 'Keg';
  return ['Beer', 'Cider'].includes(category) ? 'Glass bottle' : null;
}

export async function seedCatalogue(demo: Demo): Promise<void> {
  const {manager, driver} = demo.staff;

  for (const name of ['Main warehouse', 'East depot']) {
    demo.remember(name, await manager.send('warehouse', {name, type: 'fixed'}));
  }
  const van = {name: 'Van 1', type: 'van', driverId: driver.userId} as const;
  demo.remember(van.name, await manager.send('warehouse', van));

  for (const [name, depositCents] of Object.entries(deposits)) {
    demo.remember(name, await manager.send('packagingType', {name, depositCents}));
  }
  for (const name of ['Crown cap', 'Prize cap']) {
    demo.remember(name, await manager.send('capType', {name}));
  }

  for (const drink of drinks) {
    const {name, barcode, unit, priceCents, category, caseSize} = drink;
    const packaging = packagingOf(drink);
    const id = await manager.send('product', {
      name,
      barcode,
      unit,
      priceCents,
      casePriceCents: casePriceOf(drink),
      category,
      caseSize,
      costCents: Math.round(priceCents * 0.7),
      caseCostCents: caseSize && Math.round(priceCents * caseSize * 0.67),
      lowStockQty: (caseSize ?? 1) * 2,
      caseBarcodes: caseSize ? [{barcode: drink.caseBarcode, units: caseSize}] : [],
      packagingTypeId: packaging && demo.idOf(packaging),
      casePackagingTypeId: packaging === 'Glass bottle' ? demo.idOf('Crate') : null,
      capsPerUnit: packaging === 'Glass bottle' ? 1 : 0,
    });
    demo.remember(name, id);
  }
}
