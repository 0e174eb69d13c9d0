/** A pallet's label spreads what it says over two or three barcodes. This puts them together. */

/** What one barcode says, or several of one label. */
export type Part = {
  key?: string;
  /** The key stands alone as in an EAN, or names a GS1 label's item (01) or its contents (02). */
  role?: 'bare' | 'item' | 'contents';
  count?: number;
  lot?: string;
  bestBefore?: string;
  sscc?: string;
};

export type OpenLabel = {
  id: string;
  read: Part;
  /** What has come a second time: of this label, or of one like it on the next pallet. */
  reread: Part;
};

export type LabelStep = {label: OpenLabel; outcome: 'begun' | 'amended' | 'repeated'};

const fields = ['key', 'role', 'count', 'lot', 'bestBefore', 'sscc'] as const;

export function agree(a: Part, b: Part): boolean {
  return fields.every(field => !a[field] || !b[field] || a[field] === b[field]);
}

export function contains(whole: Part, part: Part): boolean {
  return fields.every(field => !part[field] || part[field] === whole[field]);
}

function joined(a: Part, b: Part): Part {
  return Object.fromEntries(fields.map(field => [field, a[field] ?? b[field]]));
}

/** Whether it says both what the goods are and how many. */
export function isCountable({key, role, count}: Part): boolean {
  return !!key && (role !== 'contents' || !!count);
}

/** A case's own barcode can have a lot and a date beside it, but nothing of a pallet. */
export function completes(label: Part, part: Part): boolean {
  const {role, count, sscc} = joined(label, part);
  return agree(label, part) && !contains(label, part) && !(role === 'bare' && (count || sscc));
}

/** Only an SSCC tells two pallets apart. Without one, goods that are named again count again. */
function namesMoreGoods(label: Part, part: Part): boolean {
  if (!part.key || (part.sscc && part.sscc === label.sscc)) return false;
  if (part.role !== 'contents') return !!label.key;
  if (!label.key || label.sscc) return false;
  return isCountable(label) ? isCountable(part) : contains(label, part);
}

export function beginLabel(id: string, read: Part): LabelStep {
  return {label: {id, read, reread: {}}, outcome: 'begun'};
}

/** `isHeld` says that the camera hasn't left the open label, so this can't be the next one like it. */
export function withPart(open: OpenLabel, part: Part, isHeld: boolean, nextId: string): LabelStep {
  const reread = completes(open.reread, part) ? joined(open.reread, part) : part;
  if (!isHeld && namesMoreGoods(open.read, part)) return beginLabel(nextId, reread);
  if (completes(open.read, part))
    return {label: {...open, read: joined(open.read, part), reread: {}}, outcome: 'amended'};
  if (contains(open.read, part))
    return {label: isHeld ? open : {...open, reread}, outcome: 'repeated'};
  return beginLabel(nextId, reread);
}
