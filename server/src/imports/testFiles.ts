import type {ImportCounts, ImportKind, ImportPreview} from '@draybook/domain';
import {strToU8, zipSync} from 'fflate';
import type {Cell} from './files/sheet';

type Person = {serverUrl: string; headers: Record<string, string>};
type Content = string | Uint8Array;
type Answer<Body> = {status: number; body: Body};

async function post<Body>(person: Person, path: string, content: Content): Promise<Answer<Body>> {
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(content)]), 'prices');
  const response = await fetch(person.serverUrl + path, {
    method: 'POST',
    headers: person.headers,
    body,
  });
  return {status: response.status, body: (await response.json()) as Body};
}

type Upload<Body> = (person: Person, content: Content, query?: string) => Promise<Answer<Body>>;

export function uploadsOf(kind: ImportKind): {
  preview: Upload<ImportPreview>;
  importFile: Upload<ImportCounts>;
} {
  return {
    preview: (person, content, query = '') =>
      post(person, `/imports/${kind}/preview?${query}`, content),
    importFile: (person, content, query = '') => post(person, `/imports/${kind}?${query}`, content),
  };
}

export function lines(...rows: string[]): string {
  return rows.join('\n');
}

/** The smallest workbook around each sheet's `<row>` elements. */
export function workbookOf(...sheets: string[]): Uint8Array {
  const schema = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = sheets.map((_, n) => `<sheet name="Sheet${n + 1}" r:id="s${n}"/>`).join('');
  const links = sheets
    .map((_, n) => `<Relationship Id="s${n}" Type="${schema}/worksheet" Target="${n}.xml"/>`)
    .join('');
  const parts = sheets.map((rows, n) => [
    `xl/${n}.xml`,
    strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`),
  ]);
  return zipSync({
    '[Content_Types].xml': strToU8('<Types/>'),
    '_rels/.rels': strToU8(
      `<Relationships><Relationship Id="w" Type="${schema}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    ),
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${schema}"><sheets>${names}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${links}</Relationships>`),
    ...Object.fromEntries(parts),
  });
}

export function xlsxRow(number: number, ...cells: Cell[]): string {
  const cellsXml = cells.map((cell, index) => {
    const address = String.fromCharCode(65 + index) + number;
    return typeof cell === 'number'
      ? `<c r="${address}"><v>${cell}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  });
  return `<row r="${number}">${cellsXml.join('')}</row>`;
}
