import {useState} from 'react';
import {showProblem} from '../components';
import type {DraftKey, DraftKind, DraftOf} from '../features/draftShapes';
import type {State} from '../features/store';
import {i18n} from '../i18n';
import {useAppSelector, useWorkspace} from './workspace';

/** Work that is saved at each change, and is still there after a restart. */
export type Draft<Value> = {
  key: DraftKey;
  select(state: State): Value;
  get(): Value;
  update(change: (value: Value) => Value): void;
  discard(): void;
};

/** Holding a draft renders nothing again. `useDraftValue` does, for the part that it picks. */
export function useDraft<Kind extends DraftKind>(
  key: DraftKey<Kind>,
  makeBlank: () => DraftOf<Kind>,
): Draft<DraftOf<Kind>> {
  type Value = DraftOf<Kind>;
  const {store, drafts} = useWorkspace();
  const [draft] = useState((): Draft<Value> => {
    const blank = makeBlank();
    const select = (state: State): Value => (state.drafts[key] as Value | undefined) ?? blank;
    const get = (): Value => select(store.getState());
    const save = (value: Value | null): void => {
      drafts.save(key, value).catch(() => showProblem(i18n.t('problems.notSaved')));
    };
    return {key, select, get, update: change => save(change(get())), discard: () => save(null)};
  });
  return draft;
}

export function useDraftValue<Value, Part>(
  draft: Pick<Draft<Value>, 'select'>,
  pick: (value: Value) => Part,
): Part {
  return useAppSelector(state => pick(draft.select(state)));
}
