/** A value in the shape of an earlier release. A step declares the fields that it reads. */
export type Stored = Record<string, unknown>;

export type StoredItem = Stored & {id: string; entity: string; payload: Stored; position: number};

/** Rows by table and id. `stock` holds each warehouse's levels by product. */
export type StoredBooks = Record<string, Record<string, Stored> | undefined>;

/** A workspace as the step before has left it. The items are in the order of the queue. */
export type StoredWork = {books: StoredBooks; items: StoredItem[]; syncedAt: string | null};

/** One change of the stored shapes. An item or a draft that it throws on is set aside. */
export type Step = {
  books?(books: StoredBooks): StoredBooks;
  item?(item: StoredItem, before: StoredWork): StoredItem;
  draft?(draft: Stored, key: string, before: StoredWork): Stored;
};
