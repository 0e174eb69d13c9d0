import {CameraClock} from './barcodes/CameraClock';
import {
  agree,
  beginLabel,
  completes,
  contains,
  isCountable,
  withPart,
  type LabelStep,
  type OpenLabel,
  type Part,
} from './barcodes/labelParts';
import {readPart} from './barcodes/readPart';
import {createScanGate, OUT_OF_VIEW_MS} from './barcodes/scanGate';
import type {Code} from './barcodes/symbology';
import {GoodsInView, sizeOf} from './GoodsInView';
import {identify, unreadable, type Packs, type Scan} from './identify';

/** How long a label waits for its other barcodes. */
export const LABEL_OPEN_MS = 30_000;

/** Bits of two labels in one frame could be put together wrongly. */
function showsTwoLabels(parts: Part[]): boolean {
  const ofPallets = parts.filter(part => !part.key || part.role === 'contents');
  return ofPallets.some(a => !isCountable(a) && ofPallets.some(b => !agree(a, b)));
}

/** Turns camera frames and typed codes into scans: one for each bottle, case or pallet. */
export class ScanReader {
  private readonly clock = new CameraClock();
  private readonly isNew = createScanGate();
  private readonly inView = new GoodsInView();
  private readonly pallets = new Map<string, OpenLabel>();
  private open: OpenLabel | undefined;
  private openSeenMs = 0;

  constructor(
    private readonly packs: () => Packs,
    private readonly newId: () => string,
  ) {}

  cameraStarted(nowMs: number): void {
    this.clock.start(nowMs);
  }

  cameraStopped(nowMs: number): void {
    this.clock.stop(nowMs);
  }

  typed(text: string, nowMs: number): Scan {
    const atMs = this.advanceTo(nowMs);
    const part = readPart({text, symbology: 'typed'}, this.packs(), this.open?.read);
    if ('error' in part) return unreadable(this.newId(), part.error);
    return this.scanOf(this.take(part, atMs, false));
  }

  frame(codes: readonly Code[], nowMs: number): Scan[] {
    const atMs = this.advanceTo(nowMs);
    const packs = this.packs();
    const sights = codes.map(code => {
      const part = readPart(code, packs);
      return {code, part: 'error' in part ? null : part};
    });
    const parts = sights.flatMap(({part}) => part ?? []);
    if (showsTwoLabels(parts))
      return this.isNew('two labels', atMs) ? [unreadable(this.newId(), 'two-labels')] : [];

    this.inView.see(parts, packs, atMs);
    // The largest comes first, since it covers the codes of what is inside it.
    return sights
      .map(({code, part}) => ({
        code,
        size: part ? sizeOf(part, packs) : 0,
        isNew: this.isNew(code.text, atMs),
      }))
      .sort((a, b) => Number(b.isNew) - Number(a.isNew) || b.size - a.size)
      .flatMap(({code, isNew}) => {
        const part = readPart(code, packs, this.open?.read);
        if (!('error' in part)) return this.sight(part, isNew, atMs);
        const isNews = parts.length === 0 && this.isNew(part.error, atMs);
        return isNews ? unreadable(this.newId(), part.error) : [];
      });
  }

  private advanceTo(nowMs: number): number {
    const atMs = this.clock.timeAt(nowMs);
    if (Math.abs(atMs - this.openSeenMs) > LABEL_OPEN_MS) this.open = undefined;
    return atMs;
  }

  private sight(part: Part, isNew: boolean, atMs: number): Scan[] {
    const label = this.open?.read ?? {};
    const isHeld = Math.abs(atMs - this.openSeenMs) < OUT_OF_VIEW_MS;
    if (contains(label, part)) this.openSeenMs = atMs;
    // Of a pallet like the last one, only the SSCC is new to the camera.
    const isAwaited = !!label.sscc && part.role !== 'item' && completes(label, part);
    if (!(isNew || isAwaited) || this.inView.covers(part, this.packs())) return [];

    const step = this.take(part, atMs, isHeld);
    if (isHeld && step.outcome === 'repeated' && contains(label, part)) return [];
    const scan = this.scanOf(step);
    const inside = this.inView.add(step.label, this.packs(), atMs);
    return [{...scan, replaces: [...scan.replaces, ...inside]}];
  }

  /** An SSCC that was read before leads back to its own label, unless this one is the same. */
  private labelFor(part: Part): OpenLabel | undefined {
    const {open} = this;
    const earlier = this.pallets.get(part.sscc ?? '');
    if (!earlier) return open;
    return open && agree(open.read, earlier.read) ? open : earlier;
  }

  private take(part: Part, atMs: number, isHeld: boolean): LabelStep {
    const open = this.labelFor(part);
    const step = open ? withPart(open, part, isHeld, this.newId()) : beginLabel(this.newId(), part);
    const isPassingCase = part.role === 'bare' && step.outcome === 'begun';
    if (isPassingCase && open && !isCountable(open.read)) return step;

    const {read} = step.label;
    if (read.sscc && read.key) this.pallets.set(read.sscc, {...step.label, reread: {}});
    this.open = step.label;
    this.openSeenMs = atMs;
    return step;
  }

  private scanOf({label, outcome}: LabelStep): Scan {
    const needsItsSscc = outcome === 'repeated' && !!label.read.key && !label.reread.sscc;
    if (needsItsSscc) return unreadable(label.id, 'same-label');
    const scan = identify(label.id, label.read, this.packs());
    return outcome === 'amended' ? {...scan, replaces: [label.id]} : scan;
  }
}
