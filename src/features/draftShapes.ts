import {paymentMethods, refusedReasons, returnReasons, unloadRests} from '@draybook/domain';
import {z} from 'zod';

/** What each kind of draft holds. A change here needs a step in `storage/upgrades/`. */

const id = z.string();
const typeCounts = z.array(z.object({typeId: id, qty: z.number()}));
const lot = z.object({lot: z.string(), bestBefore: z.string().nullable()});

const countedLine = z.object({
  /** All that was counted, with what is refused of it. So it is for each lot. */
  qty: z.number(),
  lots: z.array(lot.extend({qty: z.number().nullable(), qtyRefused: z.number()})),
  /** The SSCCs of the pallets that were scanned. */
  pallets: z.array(z.string()),
  qtyRefused: z.number(),
  refusedReason: z.enum(refusedReasons).nullable(),
  /** The excess that the user accepted. Any change of the count clears it. */
  confirmedExcess: z.number(),
  /** What the screen expected when the line was last counted. */
  qtyExpected: z.number(),
});

const pack = z.object({key: z.string(), productId: id, units: z.number()});
const label = lot.extend({id, sscc: z.string().nullable()});
const unknownScan = label.extend({
  kind: z.literal('unknown'),
  key: z.string(),
  packs: z.number().nullable(),
});
const knownScan = unknownScan.extend({...pack.shape, kind: z.literal('known')});

const count = z.object({
  /** The id of the document that this count will become. */
  id,
  /** The counted lines, by product. */
  pages: z.array(z.record(id, countedLine).readonly()).readonly(),
  /** The latest scans, oldest first, to undo. */
  scans: z.array(label.extend({productId: id, qty: z.number()})),
  /** Scans that weren't counted, and wait for the user to say what they are. */
  strays: z.array(z.union([knownScan, unknownScan])),
  /** Unknown codes that the user has matched to a product, for this count. */
  matches: z.array(pack),
});

const order = z.object({
  id,
  customerId: id,
  /** Null until one is chosen over the usual one. */
  warehouseId: id.nullable(),
  /** Only the lines of an order that is being fixed have a price. The others sell at today's. */
  lines: z.array(
    z.object({
      productId: id,
      qty: z.number(),
      priceCents: z.number().optional(),
      depositCents: z.number().optional(),
      caseSize: z.number().optional(),
      casePriceCents: z.number().optional(),
      caseDepositCents: z.number().optional(),
    }),
  ),
  deliverOn: z.string().nullish(),
  paidNow: z.enum(paymentMethods).nullable(),
  /** Made with the draft, so that a second try finds the payment of the first. */
  paymentId: id,
});

/** When a line of a stock count was first and last touched, and what was expected at first. */
const moment = z.object({
  from: z.string(),
  at: z.string(),
  qtyAtFirst: z.number(),
  deliveriesApart: z.array(id).optional(),
});

export const uncountedChoices = ['unchanged', 'none'] as const;

export const countShapes = {
  arrival: count.extend({
    /** Null while a refused receipt is being fixed, since the outbox leads back to that count. */
    truck: z
      .object({
        purchaseOrderId: id.nullable(),
        supplierId: id,
        warehouseId: id,
        replacesId: id.optional(),
      })
      .nullable(),
    deliveryNote: z.string(),
    photoId: id.nullable(),
    /** The shortage that the user chose to close the order with. */
    confirmedShort: z.array(z.object({productId: id, qty: z.number()})),
    /** Goods with an unknown code that went back on the truck. */
    turnedAway: z.array(z.object({code: z.string(), qty: z.number()})),
    /** Only the figures that the user has typed. The rest follow the lines. */
    packaging: typeCounts,
    handedBack: typeCounts,
    /** The earlier receipt that the user said is another delivery. */
    confirmedRepeatOf: id.nullable(),
  }),
  stockCount: count.extend({
    pages: z
      .array(z.record(id, countedLine.extend({moment: moment.optional()})).readonly())
      .readonly(),
    reason: z.string(),
    uncounted: z.enum(uncountedChoices),
  }),
  transferReceipt: count.extend({lossReason: z.string()}),
  picking: count,
  pickList: count.extend({orderIds: z.array(id)}),
  vanLoad: count.extend({
    /** Only the counts that the approver has changed. */
    empties: z.record(id, z.number()),
    damaged: z.record(id, z.number()),
    /** For each line of an unload, where the goods are that didn't come off. */
    rests: z.record(z.string(), z.object({rest: z.enum(unloadRests), qtyLeft: z.number()})),
  }),
};

export const draftShapes = {
  ...countShapes,
  transfer: z.object({
    id,
    fromId: id,
    toId: id,
    lines: z.array(z.object({productId: id, qty: z.number()})),
  }),
  order,
  orderFix: order,
  /** Null until the driver changes what the store takes. */
  notTaken: z.object({
    lines: z
      .array(z.object({productId: id, qty: z.number(), reason: z.enum(returnReasons)}))
      .nullable(),
  }),
  visit: z.object({note: z.string(), photoId: id.nullable()}),
};

export type Count = z.infer<typeof count>;
export type CountedLine = z.infer<typeof countedLine>;

export type DraftKind = keyof typeof draftShapes;
export type DraftOf<Kind extends DraftKind> = z.infer<(typeof draftShapes)[Kind]>;

/** The rest of the key says what the draft is about, such as which order. */
export type DraftKey<Kind extends DraftKind = DraftKind> = `${Kind}/${string}`;

export function kindOfDraft(key: string): DraftKind {
  return key.slice(0, key.indexOf('/')) as DraftKind;
}

export function draftsOfKind<Kind extends DraftKind>(
  drafts: Record<string, unknown>,
  kind: Kind,
): DraftOf<Kind>[] {
  return Object.entries(drafts)
    .filter(([key]) => kindOfDraft(key) === kind)
    .map(([, draft]) => draft as DraftOf<Kind>);
}
