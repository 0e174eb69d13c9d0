import type {Symbology} from '@draybook/domain';
import {drinkNamed, drinks, withCheckDigit} from './drinks';

export type DemoBarcode = {label: string; text: string; symbology: Symbology};

/** Labels to show to the preview's camera. */
export function demoBarcodes(): DemoBarcode[] {
  const lager = drinkNamed('Harbour Lager 330 ml');
  const nextYear = String(new Date().getFullYear() + 1).slice(2);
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
  ];
  const usual = drinks.flatMap(({name, unit, barcode, caseBarcode, caseSize}): DemoBarcode[] => {
    const single = {label: `${name}, ${unit}`, text: barcode, symbology: 'ean-13'} as const;
    if (!caseSize) return [single];
    return [{label: `${name}, case of ${caseSize}`, text: caseBarcode, symbology: 'itf'}, single];
  });
  return [...special, ...usual];
}
