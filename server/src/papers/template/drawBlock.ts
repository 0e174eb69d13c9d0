import type {Block, Fact} from '../Paper';
import {drawTable} from './drawTable';
import {colors, GAP, type Pen, type Stack} from './Pen';

const TOTAL_HEIGHT = 17;
const ROOM_TO_SIGN = 36;

async function drawTotals(pen: Pen, totals: Fact[]): Promise<void> {
  await pen.makeRoom(totals.length * TOTAL_HEIGHT);
  for (const [place, [label, value]] of totals.entries()) {
    if (!value) continue;
    pen.write([[place === 0 ? 'large' : 'quiet', label]], pen.lane(0.3, 0.72, 'right'));
    pen.write([[place === 0 ? 'large' : 'body', value]], pen.lane(0.72, 0.988, 'right'));
    pen.y += TOTAL_HEIGHT;
  }
}

async function drawNote(pen: Pen, text: string, title = ''): Promise<void> {
  for (const [place, paragraph] of text.split('\n').entries()) {
    const stack: Stack = [
      ['strong', place === 0 ? title : ''],
      [title ? 'body' : 'quiet', paragraph],
    ];
    await pen.makeRoom(pen.heightOf(stack, pen.across));
    pen.y = pen.write(stack, pen.across);
  }
}

async function drawSignatures(pen: Pen, labels: string[]): Promise<void> {
  await pen.makeRoom(ROOM_TO_SIGN + GAP);
  pen.y += ROOM_TO_SIGN;
  for (const [place, label] of labels.entries()) {
    const lane = pen.lane(place / labels.length, (place + 0.9) / labels.length);
    pen.rule(lane, colors.quiet);
    pen.write([['detail', label]], lane, pen.y + 4);
  }
  pen.y += GAP;
}

export function drawBlock(pen: Pen, block: Block): Promise<void> {
  switch (block.kind) {
    case 'table':
      return drawTable(pen, block.columns, block.title);
    case 'totals':
      return drawTotals(pen, block.totals);
    case 'note':
      return drawNote(pen, block.text, block.title);
    case 'signatures':
      return drawSignatures(pen, block.labels);
  }
}
