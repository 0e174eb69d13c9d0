import {tryCommand, type Books} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {Problem} from '../services/problems';
import {selectBooks} from './books';
import {selectRefused} from './outboxSelectors';
import type {State} from './store';

/** Refusals that others' work can lift, and that every phone has the rows to judge. */
const passing: Problem['code'][] = [
  'overCredit',
  'stockShort',
  'productArchived',
  'customerNotApproved',
];

/**
 * What stands in each refused item's way by today's books, by the item's id. One whose way is clear
 * has no entry. So nobody asks a store for money that it has paid since.
 */
export const selectProblemsNow = createSelector(
  [
    selectRefused,
    (state: State): string[] => state.outbox.justRefusedIds,
    (state: State): Books | null => (selectRefused(state).length > 0 ? selectBooks(state) : null),
  ],
  (refused, justRefusedIds, books) => {
    const problems = new Map<string, Problem>();
    for (const item of refused) {
      const {id, lastError} = item;
      const mayHavePassed =
        lastError && passing.includes(lastError.code) && !justRefusedIds.includes(id);
      const problem = books && mayHavePassed ? tryCommand(item, books).refusal : lastError;
      if (problem) problems.set(id, problem);
    }
    return problems;
  },
);
