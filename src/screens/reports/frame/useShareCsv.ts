import {fromCents} from '@draybook/domain';
import Papa from 'papaparse';
import {useTranslation} from 'react-i18next';
import {showProblem, type HeaderAction} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useFormat} from '../../../i18n/FormatContext';
import type {Loaded} from './useReport';

type Plain = string | number | null | undefined;
type Amount = {cents: number};

/** The headings and then the rows. Figures are numbers, so that a spreadsheet can add them up. */
export type Table = (Plain | Amount)[][];

/** Without it, Excel reads accents as another alphabet. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa's own pattern lets through a formula that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** A cell of money. It is written in the company's currency, as 12.5 for $12.50. */
export function amountOf(cents: number): Amount {
  return {cents};
}

function inCurrency(table: Table, decimals: number): Plain[][] {
  return table.map(row =>
    row.map(cell => (cell && typeof cell === 'object' ? fromCents(cell.cents, decimals) : cell)),
  );
}

/** The header's share button, once there are figures to share. */
export function useShareCsv<Answer>(
  title: string,
  shown: Loaded<Answer> | undefined,
  tableOf: (answer: Answer) => Table,
): HeaderAction[] {
  const {t} = useTranslation();
  const {share} = useDevice();
  const {decimals} = useFormat();

  async function send({answer, period, isCut}: Loaded<Answer>): Promise<void> {
    if (isCut) return showProblem(t('reports.shareNeedsAllRows'));
    const csv = Papa.unparse(inCurrency(tableOf(answer), decimals), {
      escapeFormulae: FORMULA_START,
    });
    await share
      .file(`${title} ${period.from} ${period.to}.csv`, 'text/csv', BYTE_ORDER_MARK + csv)
      .catch(() => showProblem(t('shell.shareFailed')));
  }

  if (!shown) return [];
  return [{icon: 'share-variant', label: t('reports.shareCsv'), onPress: () => send(shown)}];
}
