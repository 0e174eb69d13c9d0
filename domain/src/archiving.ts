import {Refused} from './refusal';

/** An archived record keeps its history, and starts nothing new. */
export function mustNotBeArchived({archived, name}: {archived: boolean; name: string}): void {
  if (archived) throw new Refused('This record is archived.', {code: 'archived', name});
}
