import type {Document, PaperTable} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {showProblem} from '../components';
import {useDevice} from '../context/DeviceContext';
import {useFormat} from '../i18n/FormatContext';
import {useSharePaper} from './useShareDownload';
import {useWorkspace} from './workspace';

/** The lines of one paragraph. Those that are false are left out. */
type Paragraph = (string | false)[];

type ShareText = (title: string, at: string, paragraphs: Paragraph[]) => Promise<void>;
type ShareNote = (kind: string, document: Document, paragraphs: Paragraph[]) => Promise<void>;

/** Plain text needs no signal, and suits any messenger or printer app. */
export function useShareText(): ShareText {
  const {t} = useTranslation();
  const format = useFormat();
  const {share} = useDevice();
  const {company} = useWorkspace();

  return (title, at, paragraphs) => {
    const when = `${format.dayWithYear(format.dayOf(at))}, ${format.time(at)}`;
    const text = [[company.name, title, when], ...paragraphs]
      .map(lines => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n');
    return share.text(title, text).catch(() => showProblem(t('shell.shareFailed')));
  };
}

/** Shares a document as text or, if its `table` has papers and one can be had, as a PDF. */
export function useShareNote(table?: PaperTable): ShareNote {
  const {t} = useTranslation();
  const sharePaper = useSharePaper();
  const shareText = useShareText();

  return async (kind, {id, number, createdAt}, paragraphs) => {
    const title = `${kind} ${number ?? `(${t('sync.numberToFollow')})`}`;
    const isShared = table && (await sharePaper({table, id, title: number ? title : kind}));
    if (!isShared) await shareText(title, createdAt, paragraphs);
  };
}
