import {sumOf} from '@draybook/domain';
import {textsOf, type Cell, type Column} from '../Paper';
import {colors, MARGIN, type Lane, type Pen, type Stack} from './Pen';

const PADDING = {x: 6, y: 4};
const TITLE_HEIGHT = 17;
const HEADING_HEIGHT = 18;
const LEAST_FOR_WORDS = 110;

type Placed = Column & {lane: Lane};

function stackOf(cell: Cell | undefined): Stack {
  const [text, detail] = textsOf(cell);
  return [
    ['body', text],
    ['detail', detail],
  ];
}

function widthNeededBy(pen: Pen, {heading, kind, cells}: Column): number {
  if (kind === 'words') return 0;
  return (
    Math.ceil(pen.widthOf([['heading', heading], ...cells.flatMap(stackOf)])) + 2 * PADDING.x + 2
  );
}

/** Figures get the width of their longest, and wrap only when the page can't hold them all. */
function placed(pen: Pen, columns: Column[]): Placed[] {
  const needs = columns.map(column => ({column, needed: widthNeededBy(pen, column)}));
  const allNeeded = sumOf(needs, ({needed}) => needed);
  const forWords = Math.max(LEAST_FOR_WORDS, pen.width - allNeeded);
  let x = MARGIN;
  return needs.map(({column, needed}) => {
    const width =
      column.kind === 'words' ? forWords : (needed * (pen.width - forWords)) / allNeeded;
    const align = column.kind === 'figure' ? 'right' : 'left';
    const lane: Lane = {x: x + PADDING.x, width: width - 2 * PADDING.x, align};
    x += width;
    return {...column, lane};
  });
}

function drawHeadings(pen: Pen, columns: Placed[]): void {
  pen.pdf.rect(MARGIN, pen.y, pen.width, HEADING_HEIGHT).fill(colors.band);
  for (const {heading, lane} of columns) pen.write([['heading', heading]], lane, pen.y + PADDING.y);
  pen.y += HEADING_HEIGHT;
}

function heightOfRow(pen: Pen, columns: Placed[], row: number): number {
  const heights = columns.map(({cells, lane}) => pen.heightOf(stackOf(cells[row]), lane));
  return Math.max(...heights) + 2 * PADDING.y;
}

/** A row is never split, and each page repeats the headings. */
export async function drawTable(pen: Pen, unplaced: Column[], title?: string): Promise<void> {
  const columns = placed(pen, unplaced);
  await pen.makeRoom(TITLE_HEIGHT + HEADING_HEIGHT + heightOfRow(pen, columns, 0));
  if (title) {
    pen.write([['strong', title]], pen.across);
    pen.y += TITLE_HEIGHT;
  }
  drawHeadings(pen, columns);

  for (const row of columns[0]?.cells.keys() ?? []) {
    const height = heightOfRow(pen, columns, row);
    if (await pen.makeRoom(height)) drawHeadings(pen, columns);
    for (const {cells, lane} of columns) pen.write(stackOf(cells[row]), lane, pen.y + PADDING.y);
    pen.y += height;
    pen.rule();
  }
}
