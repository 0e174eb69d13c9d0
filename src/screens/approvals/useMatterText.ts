import type {Matter} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useProblemText, wordedFigures} from '../../hooks/useProblemText';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** The record itself lists them all. */
const MOST_LINES = 5;

/** A notice's figures in words, a line each. */
export function useMatterText(matter: Matter): string {
  const {t} = useTranslation();
  const format = useFormat();
  const textOf = useProblemText();
  const products = useTable('products');

  function linesOf(): string[] {
    if ('refusal' in matter) {
      const {title, detail} = textOf(matter.refusal);
      return [title, ...detail.split('\n').filter(Boolean)];
    }
    if ('role' in matter)
      return [t('notices.roleThen', {role: t(`accounts.roles.${matter.role}`)})];
    if (!('lines' in matter)) return [];
    return matter.lines.map(line =>
      t(`notices.lines.${matter.kind}`, '', {
        ...wordedFigures(line, format),
        product: products[line.productId]?.name,
      }),
    );
  }

  const lines = linesOf();
  const count = lines.length - MOST_LINES;
  const shown = count > 0 ? [...lines.slice(0, MOST_LINES), t('notices.andMore', {count})] : lines;
  return shown.join('\n');
}
