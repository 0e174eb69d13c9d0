import {type Entity, type Payloads} from '@draybook/domain';
import {showProblem} from '../components';
import type {Problem} from '../services/problems';
import type {AddOptions} from '../sync/Outbox';
import {useProblemText} from './useProblemText';
import {useWorkspace} from './workspace';

export type SendOptions = Pick<AddOptions, 'fixes'> & {
  /** The draft that this command finishes. */
  draft?: {key: string};
  /** Shows the problem in its place on the screen. Without it, a toast does. */
  onProblem?(problem: Problem): void;
};

/** Resolves to true once the command is saved on this phone. */
export type Send = <Name extends Entity>(
  entity: Name,
  payload: Payloads[Name],
  options?: SendOptions,
) => Promise<boolean>;

export function useShowProblem(): (problem: Problem) => void {
  const textOf = useProblemText();
  return problem => {
    const {title, detail} = textOf(problem);
    showProblem(`${title}\n${detail}`.trim());
  };
}

type Save = (adding: Promise<void>, onProblem?: (problem: Problem) => void) => Promise<boolean>;

function useSave(): Save {
  const {sync, errors} = useWorkspace();
  const toast = useShowProblem();

  return async (adding, onProblem = toast) => {
    try {
      await adding;
    } catch (error) {
      onProblem(errors.problemOf('saving', error));
      return false;
    }
    sync.soon();
    return true;
  };
}

export function useSend(): Send {
  const {outbox, actor} = useWorkspace();
  const save = useSave();
  return (entity, payload, {draft, fixes, onProblem} = {}) =>
    save(outbox.add(entity, payload, actor(), {draftKey: draft?.key, fixes}), onProblem);
}

type SendAll = <Name extends Entity>(
  entity: Name,
  payloads: Payloads[Name][],
  draft?: SendOptions['draft'],
) => Promise<boolean>;

/** Saves all of the commands, or none. */
export function useSendAll(): SendAll {
  const {outbox, actor} = useWorkspace();
  const save = useSave();
  return (entity, payloads, draft) => save(outbox.addAll(entity, payloads, actor(), draft?.key));
}
