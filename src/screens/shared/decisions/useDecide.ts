import {approvables, type Approval, type ApprovalKind, type Rejection} from '@draybook/domain';
import {useOutcome} from '../../../hooks/useOutcome';
import {useShowProblem} from '../../../hooks/useSend';
import {useWorkspace} from '../../../hooks/workspace';
import {onlineApi} from '../../../services/onlineApi';
import type {Problem} from '../../../services/problems';

type Verdict = {verb: 'approve'; body: Approval} | {verb: 'reject'; body: Rejection};

const {useDecideMutation} = onlineApi.injectEndpoints({
  endpoints: build => ({
    decide: build.mutation<{id: string}, Verdict & {id: string}>({
      query: ({id, verb, body}) => ({method: 'POST', url: `/approvals/${id}/${verb}`, data: body}),
      invalidatesTags: ['OwnWork'],
    }),
  }),
});

type OnProblem = (problem: Problem) => void;

/** Both resolve to true once the server has taken the decision. */
type Decide = {
  /** `onProblem` shows the problem in its place on the screen. Without it, a toast does. */
  approve(approval?: Approval, onProblem?: OnProblem): Promise<boolean>;
  reject(reason: string): Promise<boolean>;
};

export function useDecide<Kind extends ApprovalKind>(kind: Kind, id: string): Decide {
  const {sync, userId} = useWorkspace();
  const outcomeOf = useOutcome(kind, id);
  const toast = useShowProblem();
  const [post] = useDecideMutation();

  async function decide(verdict: Verdict, onProblem: OnProblem = toast): Promise<boolean> {
    // The record may be this phone's own, and still in its outbox.
    if (!(await sync.now())) {
      onProblem({code: 'unreachable'});
      return false;
    }
    const {error} = await post({id, ...verdict});
    const {problem} = await outcomeOf(
      error,
      row =>
        !approvables[kind].isWaiting(row) &&
        row.approverId === userId &&
        verdict.verb === (row.rejectReason ? 'reject' : 'approve'),
    );
    if (problem) onProblem(problem);
    return !problem;
  }

  return {
    approve: (approval, onProblem) =>
      decide({verb: 'approve', body: {...approval, kind}}, onProblem),
    reject: reason => decide({verb: 'reject', body: {kind, reason}}),
  };
}
