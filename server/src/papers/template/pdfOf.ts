import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {joined, type Paper} from '../Paper';
import type {Words} from '../words/en';
import {drawBlock} from './drawBlock';
import {colors, GAP, Pen, type Stack} from './Pen';

type Company = {name: string; address: string; taxNumber: string; country: string | null};

/** Where printers hold Letter paper, and not A4. */
const letterCountries = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

function drawLetterhead(pen: Pen, paper: Paper, company: Company, words: Words): void {
  const {name, address, taxNumber} = company;
  const details = [...address.split('\n'), taxNumber && `${words.taxNumber}: ${taxNumber}`];
  const sender: Stack = [['large', name], ...details.map((line): Stack[0] => ['quiet', line])];
  const heading: Stack = [
    ['title', paper.title],
    ['large', paper.reference],
  ];
  const ends = [
    pen.write(sender, pen.lane(0, 0.5)),
    pen.write(heading, pen.lane(0.52, 1, 'right')),
  ];
  pen.y = Math.max(...ends) + GAP * 0.75;
  pen.rule(pen.across, colors.accent, 1.5);
  pen.y += GAP;
}

function drawParticulars(pen: Pen, {warning, party, facts}: Paper): void {
  if (warning) pen.y = pen.write([['warning', warning]], pen.across) + GAP;
  const addressee: Stack = [
    ['quiet', party.label],
    ['large', party.name],
    ...party.details.map((line): Stack[0] => ['body', line]),
  ];
  const partyEnd = pen.write(addressee, pen.lane(0, 0.48));
  for (const [label, value] of facts) {
    if (!value) continue;
    const labelEnd = pen.write([['quiet', label]], pen.lane(0.52, 0.72));
    pen.y = Math.max(labelEnd, pen.write([['body', value]], pen.lane(0.72, 1, 'right'))) + 3;
  }
  pen.y = Math.max(pen.y, partyEnd);
}

function drawFooters(pen: Pen, {title, reference}: Paper, words: Words): void {
  const {count} = pen.pdf.bufferedPageRange();
  pen.y = pen.bottom + GAP;
  for (let page = 0; page < count; page++) {
    pen.pdf.switchToPage(page);
    pen.write([['detail', joined([title, reference])]], pen.lane(0, 0.8));
    pen.write([['detail', words.page(page + 1, count)]], pen.lane(0.8, 1, 'right'));
  }
}

/** The one template of every paper. */
export async function pdfOf(paper: Paper, company: Company, words: Words): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: letterCountries.includes(company.country ?? '') ? 'LETTER' : 'A4',
    lang: words.language,
    info: {Title: `${paper.title} ${paper.reference}`, Author: company.name, Creator: 'Draybook'},
    bufferPages: true,
  });
  const pen = new Pen(pdf);
  drawLetterhead(pen, paper, company, words);
  drawParticulars(pen, paper);
  for (const block of paper.blocks) {
    pen.y += GAP;
    await drawBlock(pen, block);
  }
  drawFooters(pen, paper, words);
  pdf.end();
  return buffer(pdf);
}
