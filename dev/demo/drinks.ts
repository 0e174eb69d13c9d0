import {checkDigitOf, type KnownUnit} from '@draybook/domain';

/** Made-up suppliers and drinks. GS1 keeps the prefix 952 for examples. */

type Range = {
  supplier: string;
  brand: string;
  category: string;
  unit: KnownUnit;
  size: string;
  caseSize: number | null;
  /** The price of each kind, in cents. */
  prices: Record<string, number>;
};

// prettier-ignore
const ranges: Range[] = [
  {supplier: 'Harbour Brewing', brand: 'Harbour', category: 'Beer', unit: 'bottle', size: '330 ml', caseSize: 24,
    prices: {Lager: 145, 'Pale Ale': 170, Radler: 135, IPA: 195, Pilsner: 155, 'Alcohol-Free Lager': 130}},
  {supplier: 'Harbour Brewing', brand: 'Harbour', category: 'Beer', unit: 'bottle', size: '500 ml', caseSize: 12,
    prices: {Stout: 230, Wheat: 215, 'Amber Ale': 220, Porter: 240}},
  {supplier: 'Harbour Brewing', brand: 'Harbour', category: 'Beer', unit: 'keg', size: '50 l', caseSize: null,
    prices: {'Lager Keg': 14800, 'Pale Ale Keg': 16500, 'Stout Keg': 17200}},
  {supplier: 'Kestrel Spirits', brand: 'Kestrel', category: 'Spirits', unit: 'bottle', size: '700 ml', caseSize: 6,
    prices: {'Dry Gin': 2190, Vodka: 1690, 'White Rum': 1750, 'Spiced Rum': 1890, 'Blended Whisky': 2290,
      Brandy: 2450, 'Sloe Gin': 2350, 'Coffee Liqueur': 1590, 'Orange Liqueur': 1720,
      'Twelve Year Old Sherry Cask Single Malt Whisky': 4990}},
  {supplier: 'Alder Springs Water', brand: 'Alder', category: 'Water', unit: 'bottle', size: '1 l', caseSize: 12,
    prices: {Still: 65, Sparkling: 70, 'Lightly Sparkling': 70}},
  {supplier: 'Alder Springs Water', brand: 'Alder', category: 'Water', unit: 'bottle', size: '500 ml', caseSize: 24,
    prices: {Still: 40, Sparkling: 45, 'Lemon Water': 55}},
  {supplier: 'Vale Cider House', brand: 'Vale', category: 'Cider', unit: 'bottle', size: '500 ml', caseSize: 12,
    prices: {'Dry Cider': 210, 'Sweet Cider': 210, 'Cloudy Cider': 225, Perry: 235, 'Berry Cider': 230}},
  {supplier: 'Monte Claro Wines', brand: 'Monte Claro', category: 'Wine', unit: 'bottle', size: '750 ml', caseSize: 6,
    prices: {Tempranillo: 790, Garnacha: 720, Reserva: 1390, Verdejo: 690, Albariño: 980, Rosado: 650,
      'Cava Brut': 890, Moscatel: 840, Vermouth: 920}},
  {supplier: 'Brightside Soft Drinks', brand: 'Brightside', category: 'Soft', unit: 'can', size: '330 ml', caseSize: 24,
    prices: {Cola: 60, 'Diet Cola': 60, Lemonade: 58, Orangeade: 58, 'Ginger Beer': 72, Tonic: 62,
      'Soda Water': 48, 'Iced Tea': 68, 'Root Beer': 70, 'Bitter Lemon': 62, Energy: 95}},
  {supplier: 'Brightside Soft Drinks', brand: 'Brightside', category: 'Juice', unit: 'carton', size: '1 l', caseSize: 8,
    prices: {'Orange Juice': 165, 'Apple Juice': 150, 'Tomato Juice': 155, 'Cranberry Juice': 180,
      'Pineapple Juice': 175, 'Mango Nectar': 170}},
];

export type Drink = Omit<Range, 'prices'> & {
  name: string;
  priceCents: number;
  barcode: string;
  caseBarcode: string;
};

export function withCheckDigit(digits: string): string {
  return digits + checkDigitOf(digits);
}

export const drinks: Drink[] = ranges
  .flatMap(({prices, ...range}) =>
    Object.entries(prices).map(([kind, priceCents]) => ({
      ...range,
      name: `${range.brand} ${kind} ${range.size}`,
      priceCents,
    })),
  )
  .map((drink, index) => {
    const item = `9521000${String(index + 1).padStart(5, '0')}`;
    return {...drink, barcode: withCheckDigit(item), caseBarcode: withCheckDigit(`1${item}`)};
  });

export function drinkNamed(name: string): Drink {
  const drink = drinks.find(each => each.name === name);
  if (!drink) throw new Error(`The demo has no drink called ${name}`);
  return drink;
}

/** A little under what its units come to, and ending in 9. */
export function casePriceOf({priceCents, caseSize}: Drink, share = 0.96): number | undefined {
  return caseSize ? Math.round((priceCents * caseSize * share) / 10) * 10 - 1 : undefined;
}

/** These were never bought in bulk, so the demo has drinks that are low and out. */
export const scarce: Record<string, number> = {
  'Kestrel Dry Gin 700 ml': 9,
  'Vale Dry Cider 500 ml': 0,
  'Harbour Radler 330 ml': 0,
};
