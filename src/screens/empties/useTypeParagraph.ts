import type {TypeCount} from '@draybook/domain';
import {useFormat} from '../../i18n/FormatContext';
import {useTypeName} from '../shared/useTypeName';

/** Packaging as a paragraph of a shared note. Without any, it has no lines. */
export function useTypeParagraph(): (title: string, counts: TypeCount[]) => string[] {
  const format = useFormat();
  const nameOf = useTypeName();
  return (title, counts) => {
    const lines = counts.map(({typeId, qty}) => `${format.number(qty)} × ${nameOf(typeId)}`);
    return lines.length > 0 ? [title, ...lines] : [];
  };
}
