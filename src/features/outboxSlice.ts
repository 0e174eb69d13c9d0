import type {Actor, Entity, Payloads} from '@draybook/domain';
import {createSlice, prepareAutoBatched, type PayloadAction} from '@reduxjs/toolkit';
import type {Problem} from '../services/problems';
import {pulled} from './copySlice';

export type OutboxItem<Name extends Entity = Entity> = {
  id: string;
  entity: Name;
  payload: Payloads[Name];
  /** Who made it, and when by the server's clock. */
  actor: Actor;
  /** Its place in the queue. The clock can't give that, since it may be set back. */
  position: number;
  /** The id of the record that it makes. A later item that names the record depends on it. */
  creates: string | null;
  /** How often the server has failed on it. */
  attempts: number;
  /** Why it is set aside. */
  lastError: Problem | null;
  /** The server had it once, and lost it when a backup was restored. */
  wasLost?: true;
};

type OutboxState = {
  items: OutboxItem[];
  /** Items that the server has accepted. They stay until a pull brings their effect. */
  sentIds: string[];
  /** Items refused since the last pull, for a reason that the copy may not show yet. */
  justRefusedIds: string[];
};

const initialState: OutboxState = {items: [], sentIds: [], justRefusedIds: []};

function without(state: OutboxState, ids: string[]): OutboxState {
  if (ids.length === 0) return state;
  const gone = new Set(ids);
  return {
    ...state,
    items: state.items.filter(item => !gone.has(item.id)),
    sentIds: state.sentIds.filter(id => !gone.has(id)),
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Adds items, or replaces those with the same id. */
    stored(state, {payload: items}: PayloadAction<OutboxItem[]>) {
      const rest = without(
        state,
        items.map(item => item.id),
      );
      return {...rest, items: [...rest.items, ...items].sort((a, b) => a.position - b.position)};
    },
    discarded: (state, {payload: ids}: PayloadAction<string[]>) => without(state, ids),
    /** Screens hear of it at the next frame, so the next item needn't wait for them to render. */
    accepted: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, {payload: id}: PayloadAction<string>) {
        state.sentIds.push(id);
      },
    },
    refused(state, {payload: id}: PayloadAction<string>) {
      state.justRefusedIds.push(id);
    },
    doubted(state) {
      state.sentIds = [];
    },
  },
  extraReducers(builder) {
    builder.addCase(pulled, (state, {payload}) => ({
      ...without(state, payload.sentIds),
      justRefusedIds: [],
    }));
  },
});
