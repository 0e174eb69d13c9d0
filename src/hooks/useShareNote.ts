import type {Document} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {showProblem} from '../components';
import {useDevice} from '../context/DeviceContext';
import {useFormat} from '../i18n/FormatContext';
import {useWorkspace} from './workspace';

/** The lines of one paragraph. Those that are false are left out. */
type Paragraph = (string | false)[];

type ShareNote = (kind: string, document: Document, paragraphs: Paragraph[]) => Promise<void>;

/** Shares a document as plain text, which needs no signal and suits any messenger or printer app. */
export function useShareNote(): ShareNote {
  const {t} = useTranslation();
  const format = useFormat();
  const {share} = useDevice();
  const {company} = useWorkspace();

  return (kind, {number, createdAt}, paragraphs) => {
    const title = `${kind} ${number ?? `(${t('sync.numberToFollow')})`}`;
    const when = `${format.dayWithYear(format.dayOf(createdAt))}, ${format.time(createdAt)}`;
    const text = [[company.name, title, when], ...paragraphs]
      .map(lines => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n');
    return share.text(title, text).catch(() => showProblem(t('shell.shareFailed')));
  };
}
