import {Refused, type Entity, type Payloads} from '@draybook/domain';
import {ZodError} from 'zod';
import {showProblem} from '../components';
import type {Problem} from '../services/problems';
import {useProblemText} from './useProblemText';
import {useWorkspace} from './workspace';

export type SendOptions = {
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

function problemBehind(error: unknown): Problem {
  if (error instanceof Refused) return error.refusal;
  return {code: error instanceof ZodError ? 'invalid' : 'notSaved'};
}

export function useShowProblem(): (problem: Problem) => void {
  const textOf = useProblemText();
  return problem => {
    const {title, detail} = textOf(problem);
    showProblem(`${title}\n${detail}`.trim());
  };
}

export function useSend(): Send {
  const {outbox, sync, actor} = useWorkspace();
  const toast = useShowProblem();

  return async (entity, payload, {draft, onProblem = toast} = {}) => {
    try {
      await outbox.add(entity, payload, actor(), draft?.key);
    } catch (error) {
      onProblem(problemBehind(error));
      return false;
    }
    sync.soon();
    return true;
  };
}
