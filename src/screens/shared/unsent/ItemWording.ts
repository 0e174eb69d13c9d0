import type {Books, Entity, Payloads} from '@draybook/domain';
import type {ParseKeys} from 'i18next';
import type {IconName} from '../../../components';
import type {Go} from '../../../hooks/useGo';
import type {Problem} from '../../../services/problems';

export type WayOut = {label: ParseKeys; hint?: ParseKeys; onPress(): void};

/** How one kind of command shows among the items that wait to be sent. */
type ItemWording<Payload> = {
  icon: IconName;
  title: ParseKeys;
  /** What tells it apart from others of its kind, such as the supplier's name. */
  subjectOf(payload: Payload, books: Books): string | null | undefined;
  /** The money that it is about. */
  centsOf?(payload: Payload): number;
  /** Reopens a refused item in its own form. Saving there takes the item's place. */
  fix?(payload: Payload, go: Go): void;
  /** Goods or money have changed hands, so the item can be neither changed nor discarded. */
  isFinal?(payload: Payload): boolean;
  /** What the user can do so that a final item goes through as it is. */
  waysOut?(payload: Payload, problem: Problem, go: Go): WayOut[];
};

export type ItemWordings<Names extends Entity> = {[Name in Names]: ItemWording<Payloads[Name]>};
