import {DAY_MS, type Symbology} from '@draybook/domain';
import {drinkNamed, drinks, withCheckDigit} from './drinks';

export type DemoBarcode = {label: string; text: string; symbology: Symbology};

/** A brewery's pallet label has three barcodes. They can be shown in any order. */
function palletLabel(nextYear: string): DemoBarcode[] {
  const {name, caseBarcode} = drinkNamed('Harbour Pale Ale 330 ml');
  const barcodes = {
    [`Pallet label, 1 of 3: ${name} and its date`]: `02${caseBarcode}15${nextYear}0930`,
    'Pallet label, 2 of 3: 5 cases and their lot': '375\u001d10L2702',
    'Pallet label, 3 of 3: its SSCC': `00${withCheckDigit('39521000000000101')}`,
    'Pallet label, 3 of 3: the SSCC of a second pallet': `00${withCheckDigit('39521000000000102')}`,
  };
  return Object.entries(barcodes).map(([label, text]) => ({label, text, symbology: 'code-128'}));
}

/** Labels to show to the preview's camera. */
export function demoBarcodes(): DemoBarcode[] {
  const lager = drinkNamed('Harbour Lager 330 ml');
  const nextYear = String(new Date().getFullYear() + 1).slice(2);
  const nextWeek = new Date(Date.now() + 7 * DAY_MS).toISOString().slice(2, 10).replace(/-/g, '');
  const special: DemoBarcode[] = [
    {
      label: `${lager.name}, pallet of 10 cases with lot and date`,
      text: `02${lager.caseBarcode}15${nextYear}09303710\u001d10L2641`,
      symbology: 'code-128',
    },
    {
      label: `${lager.name}, case past its date`,
      text: `01${lager.caseBarcode}1524013110L0977`,
      symbology: 'code-128',
    },
    {label: 'A code that nobody knows', text: withCheckDigit('952999900001'), symbology: 'ean-13'},
    {
      label: `${lager.name}, pallet of 2 cases with a week left`,
      text: `02${lager.caseBarcode}15${nextWeek}372\u001d10L2519`,
      symbology: 'code-128',
    },
    ...palletLabel(nextYear),
  ];
  const usual = drinks.flatMap(({name, unit, barcode, caseBarcode, caseSize}): DemoBarcode[] => {
    const single = {label: `${name}, ${unit}`, text: barcode, symbology: 'ean-13'} as const;
    if (!caseSize) return [single];
    return [{label: `${name}, case of ${caseSize}`, text: caseBarcode, symbology: 'itf'}, single];
  });
  return [...special, ...usual];
}
