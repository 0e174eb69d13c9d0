import {tryCommand, type Entity} from '@draybook/domain';
import {selectBooks} from '../../../features/books';
import type {OutboxItem} from '../../../features/outboxSlice';
import {useAppSelector} from '../../../hooks/workspace';
import type {Problem} from '../../../services/problems';

/**
 * What stands in a refused item's way, or null once that is cleared. Credit is checked again, so
 * that a driver never asks for money which the store has paid since.
 */
export function useProblemNow<Name extends Entity>(item: OutboxItem<Name>): Problem | null {
  const isOverCredit = item.lastError?.code === 'overCredit';
  const books = useAppSelector(state => isOverCredit && selectBooks(state));
  return books ? tryCommand(item, books).refusal : item.lastError;
}
