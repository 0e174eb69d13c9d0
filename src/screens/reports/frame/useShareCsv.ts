import Papa from 'papaparse';
import {useTranslation} from 'react-i18next';
import {showProblem, type HeaderAction} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import type {Loaded} from './useReport';

/** The headings and then the rows. Figures are numbers, so that a spreadsheet can add them up. */
export type Table = (string | number | null | undefined)[][];

/** Without it, Excel reads accents as another alphabet. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa's own pattern lets through a formula that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

export function amountOf(cents: number): number {
  return cents / 100;
}

/** The header's share button, once there are figures to share. */
export function useShareCsv<Answer>(
  title: string,
  shown: Loaded<Answer> | undefined,
  tableOf: (answer: Answer) => Table,
): HeaderAction[] {
  const {t} = useTranslation();
  const {share} = useDevice();

  async function send({answer, period, isCut}: Loaded<Answer>): Promise<void> {
    if (isCut) return showProblem(t('reports.shareNeedsAllRows'));
    const csv = Papa.unparse(tableOf(answer), {escapeFormulae: FORMULA_START});
    await share
      .file(`${title} ${period.from} ${period.to}.csv`, 'text/csv', BYTE_ORDER_MARK + csv)
      .catch(() => showProblem(t('shell.shareFailed')));
  }

  if (!shown) return [];
  return [{icon: 'share-variant', label: t('reports.shareCsv'), onPress: () => send(shown)}];
}
