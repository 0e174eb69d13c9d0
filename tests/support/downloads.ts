import {unzipSync, unzlibSync} from 'fflate';
import Papa from 'papaparse';

export async function download(client, path, headers = {}) {
  const answer = await fetch(client.serverUrl + path, {headers: {...client.headers, ...headers}});
  if (!answer.ok) throw new Error(`${path} answered ${answer.status}: ${await answer.text()}`);
  return Buffer.from(await answer.arrayBuffer());
}

/** Each page of a PDF that PDFKit wrote, as its lines of text with " | " between them. */
export function pagesOf(pdf) {
  const source = Buffer.from(pdf).toString('latin1');
  const objectAt = number => source.split(`\n${number} 0 obj\n`)[1].split('\nendobj')[0];
  const linked = (object, name) => objectAt(new RegExp(`/${name} (\\d+) 0 R`).exec(object)[1]);
  const streamOf = object =>
    Buffer.from(
      unzlibSync(Buffer.from(/stream\n(.*)\nendstream/s.exec(object)[1], 'latin1')),
    ).toString();
  const hexesIn = text =>
    [...text.matchAll(/<([\da-f ]+)>/g)].map(([, hex]) => hex.replaceAll(' ', ''));

  const letters = {};
  for (const font of new Set(source.match(/(?<=\n\/)F\d+(?= \d+ 0 R)/g))) {
    const ranges = streamOf(linked(linked(source, font), 'ToUnicode'))
      .match(/\[.*\]/g)
      .join();
    letters[font] = hexesIn(ranges).map(hex =>
      Buffer.from(hex, 'hex').swap16().toString('utf16le'),
    );
  }
  const textOf = ([, font, glyphs]) =>
    hexesIn(glyphs)
      .join('')
      .replace(/.{4}/g, glyph => letters[font][parseInt(glyph, 16)]);

  return [...source.matchAll(/\/Contents (\d+) 0 R/g)].map(([, number]) =>
    [...streamOf(objectAt(number)).matchAll(/\/(F\d+) [\d.]+ Tf(.*?)ET/gs)]
      .map(line => textOf(line).replace(/\s/g, ' ').trim())
      .join(' | '),
  );
}

export async function paperOf(client, table, id, query = '') {
  return pagesOf(await download(client, `/papers/${table}/${id}?${query}`)).join('\n');
}

/** The files of an export, and the way to read one as rows. */
export function unzipped(zip) {
  const files = unzipSync(zip);
  const rows = name =>
    Papa.parse<Record<string, string>>(Buffer.from(files[name]).toString(), {
      header: true,
      skipEmptyLines: true,
    }).data;
  return {files, rows};
}

export async function exportOf(manager, query = '') {
  return unzipped(await download(manager, `/export?${query}`));
}
