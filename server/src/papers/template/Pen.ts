import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {folders} from '../../folders';

export const MARGIN = 44;
export const GAP = 16;
const FOOTER_HEIGHT = 16;

export const colors = {
  ink: '#0F172A',
  quiet: '#5B6B82',
  accent: '#4F46E5',
  bad: '#BE123C',
  band: '#EEF2FF',
  rule: '#CBD5E1',
};

// The fonts that every PDF reader has lack most accents outside Western Europe.
const fonts = {
  regular: readFileSync(join(folders.fonts, 'Inter-Regular.ttf')),
  bold: readFileSync(join(folders.fonts, 'Inter-SemiBold.ttf')),
};

const styles = {
  title: {font: 'bold', size: 18, color: colors.accent},
  large: {font: 'bold', size: 12, color: colors.ink},
  warning: {font: 'bold', size: 11, color: colors.bad},
  strong: {font: 'bold', size: 9.5, color: colors.ink},
  body: {font: 'regular', size: 9, color: colors.ink},
  quiet: {font: 'regular', size: 9, color: colors.quiet},
  heading: {font: 'bold', size: 8, color: colors.quiet},
  detail: {font: 'regular', size: 7.5, color: colors.quiet},
};

export type Style = keyof typeof styles;

/** Texts that stand one under the other. An empty one takes no room. */
export type Stack = [Style, string][];

/** A strip down the page. */
export type Lane = {x: number; width: number; align?: 'left' | 'right'};

/** Writes down the pages of a PDF, in points. */
export class Pen {
  y = MARGIN;
  readonly width: number;
  readonly bottom: number;
  readonly across: Lane;

  constructor(readonly pdf: PDFKit.PDFDocument) {
    for (const [name, file] of Object.entries(fonts)) pdf.registerFont(name, file);
    this.width = pdf.page.width - 2 * MARGIN;
    this.bottom = pdf.page.height - MARGIN - FOOTER_HEIGHT;
    this.across = {x: MARGIN, width: this.width};
  }

  /** The lane between two shares of the page's width. */
  lane(from: number, to: number, align?: Lane['align']): Lane {
    return {x: MARGIN + from * this.width, width: (to - from) * this.width, align};
  }

  widthOf(stack: Stack): number {
    return Math.max(...stack.map(([style, text]) => this.in(style).widthOfString(text)));
  }

  heightOf(stack: Stack, {width}: Lane): number {
    let height = 0;
    for (const [style, text] of stack) {
      if (text) height += this.in(style).heightOfString(oneParagraph(text), {width});
    }
    return height;
  }

  /** Returns where the stack ends. The pen stays where it is. */
  write(stack: Stack, {x, width, align}: Lane, top = this.y): number {
    let y = top;
    for (const [style, text] of stack) {
      if (!text) continue;
      // With a height, PDFKit starts no page of its own.
      const box = {width, align, height: Infinity};
      y = this.in(style).fillColor(styles[style].color).text(oneParagraph(text), x, y, box).y;
    }
    return y;
  }

  rule({x, width}: Lane = this.across, color = colors.rule, thickness = 0.5): void {
    this.pdf.rect(x, this.y, width, thickness).fill(color);
  }

  /** Turns the page if it has less room than this, and says whether it did. */
  async makeRoom(height: number): Promise<boolean> {
    if (this.y + height <= this.bottom) return false;
    // Other requests get their turn between the pages of a long paper.
    await setImmediate();
    this.pdf.addPage();
    this.y = MARGIN;
    return true;
  }

  private in(style: Style): PDFKit.PDFDocument {
    return this.pdf.font(styles[style].font).fontSize(styles[style].size);
  }
}

function oneParagraph(text: string): string {
  return text.normalize().replace(/\p{Cc}+/gu, ' ');
}
