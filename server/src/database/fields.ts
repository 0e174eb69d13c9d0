import type {Dated, Decision, Document, Voidable} from '@draybook/domain';

/** Every field of a row. An instant is a `timestamptz`, which the code knows as ISO text in UTC. */
export type Fields<Row> = Record<keyof Row, 'plain' | 'instant'>;

export const datedFields: Fields<Dated> = {
  id: 'plain',
  createdAt: 'instant',
  createdBy: 'plain',
  recordedAt: 'instant',
  finishedAt: 'instant',
};

export const documentFields: Fields<Document> = {...datedFields, number: 'plain'};

export const voidableFields: Fields<Voidable> = {
  ...documentFields,
  voidedAt: 'instant',
  voidedBy: 'plain',
  voidReason: 'plain',
  replacedById: 'plain',
};

export const decisionFields: Fields<Decision> = {
  approverId: 'plain',
  decidedAt: 'instant',
  rejectReason: 'plain',
};
