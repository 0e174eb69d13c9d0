import type {Browser} from '@playwright/test';
import type {Look} from './looks';
import type {Picture} from './takeShot';

const picturesPerSheet = 5;

/** The pictures side by side under their names, as PNGs. */
export async function contactSheets(
  browser: Browser,
  look: Look,
  pictures: Picture[],
): Promise<Buffer[]> {
  const page = await browser.newPage();
  const sheets: Buffer[] = [];
  for (let first = 0; first < pictures.length; first += picturesPerSheet) {
    await page.setContent(sheetHtml(look, pictures.slice(first, first + picturesPerSheet)));
    sheets.push(await page.locator('main').screenshot());
  }
  await page.close();
  return sheets;
}

function sheetHtml(look: Look, pictures: Picture[]): string {
  const figures = pictures.map(
    ({name, png, problems}) => `
      <figure>
        <figcaption>${name}${problems.length > 0 ? ' (failed)' : ''}</figcaption>
        <img src="data:image/png;base64,${png.toString('base64')}">
      </figure>`,
  );
  return `
    <style>
      body, figure {margin: 0}
      main {display: inline-flex; gap: 16px; padding: 12px 16px 16px; background: #cbd5e1}
      figcaption {margin-bottom: 8px; color: #0f172a; font: bold 15px sans-serif}
      img {display: block; width: ${look.size.width}px; border-radius: 20px}
    </style>
    <main>${figures.join('')}</main>`;
}
