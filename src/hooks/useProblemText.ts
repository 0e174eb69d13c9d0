import {useTranslation} from 'react-i18next';
import {selectBooks} from '../features/books';
import type {Format} from '../i18n/format';
import {useFormat} from '../i18n/FormatContext';
import type {Problem} from '../services/problems';
import {useWorkspace} from './workspace';

export type ProblemText = {title: string; /** One line for each product. */ detail: string};

export function wordedFigures(figures: object, format: Format): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [
      name,
      name.endsWith('Cents') ? format.money(value) : value,
    ]),
  );
}

/**
 * Words a problem from `problems.<code>`, and each of its lines from `problemLines.<code>`. The
 * texts get the problem's figures, with those that end in `Cents` as money, and `product`.
 */
export function useProblemText(): (problem: Problem) => ProblemText {
  const {t} = useTranslation();
  const format = useFormat();
  const {store} = useWorkspace();

  return problem => {
    const {products} = selectBooks(store.getState());
    const title = t(
      `problems.${problem.code}`,
      t('problems.invalid'),
      wordedFigures(problem, format),
    );
    if (!('lines' in problem)) return {title, detail: ''};
    const lines = problem.lines.map(line =>
      t(`problemLines.${problem.code}`, '', {
        ...wordedFigures(line, format),
        product: products[line.productId]?.name,
      }),
    );
    return {title, detail: lines.join('\n')};
  };
}
