import {
  importFields,
  importLimits,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
} from '@draybook/domain';
import {useState} from 'react';
import type {PickedFile} from '../../device/Device';
import {useWorkspace} from '../../hooks/workspace';
import type {Problem} from '../../services/problems';
import {useImportFileMutation, usePreviewImportMutation} from './importApi';

export type Work = {kind: 'reading' | 'saving' | 'syncing'; fileName: string};

export type Import = {
  /** The last file that the server could read, and what it made of it. */
  read: {file: PickedFile; preview: ImportPreview} | null;
  mapping: ColumnMapping;
  /** The chosen sheet, and the answers to the preview's questions. */
  options: ImportOptions;
  work: Work | null;
  /** How much of the file has left the phone, from 0 to 1. */
  sent: number;
  failure: {fileName: string; problem: Problem} | null;
  /** Reads a file, or one sheet of it, afresh. */
  open(file: PickedFile, sheet?: string): Promise<void>;
  answer(answers: ImportOptions): Promise<void>;
  map(field: ImportField, column: string): void;
  /** Brings the preview in line with the chosen columns. False if that failed. */
  refresh(): Promise<boolean>;
  /** Imports the file and pulls its rows. False if the import failed. */
  save(): Promise<boolean>;
};

/** Names every field, so that the server guesses none behind the user's back. */
function inFull(kind: ImportKind, mapping: ColumnMapping): ColumnMapping {
  return Object.fromEntries(importFields[kind].map(field => [field, mapping[field] ?? '']));
}

/** `fixed` goes along with every upload. */
export function useImport(kind: ImportKind, fixed: ImportOptions): Import {
  const {sync} = useWorkspace();
  const [previewImport] = usePreviewImportMutation();
  const [importFile] = useImportFileMutation();
  const [read, setRead] = useState<Import['read']>(null);
  const [mapping, setMapping] = useState<ColumnMapping>({});
  const [options, setOptions] = useState<ImportOptions>({});
  const [work, setWork] = useState<Work | null>(null);
  const [sent, setSent] = useState(0);
  const [failure, setFailure] = useState<Import['failure']>(null);

  async function attempt(next: Work, steps: () => Promise<void>): Promise<boolean> {
    setFailure(null);
    setSent(0);
    setWork(next);
    try {
      await steps();
      return true;
    } catch (problem) {
      setFailure({fileName: next.fileName, problem: problem as Problem});
      setWork(null);
      return false;
    }
  }

  function load(file: PickedFile, columns: ColumnMapping, chosen: ImportOptions): Promise<boolean> {
    return attempt({kind: 'reading', fileName: file.name}, async () => {
      const choices = {...columns, ...chosen, ...fixed};
      const preview = await previewImport({kind, file, choices, onSent: setSent}).unwrap();
      setRead({file, preview});
      setMapping(inFull(kind, preview.mapping));
      setOptions(chosen);
      setWork(null);
    });
  }

  async function open(file: PickedFile, sheet?: string): Promise<void> {
    const {bytes, megabytes} = importLimits;
    if ((file.sizeBytes ?? 0) <= bytes) await load(file, {}, {sheet});
    else setFailure({fileName: file.name, problem: {code: 'fileTooLarge', megabytes}});
  }

  async function answer(answers: ImportOptions): Promise<void> {
    if (read) await load(read.file, mapping, {...options, ...answers});
  }

  async function refresh(): Promise<boolean> {
    if (!read) return false;
    const previewed = inFull(kind, read.preview.mapping);
    const isCurrent = importFields[kind].every(field => previewed[field] === mapping[field]);
    return isCurrent || load(read.file, mapping, options);
  }

  async function save(): Promise<boolean> {
    if (!read) return false;
    const {file} = read;
    return attempt({kind: 'saving', fileName: file.name}, async () => {
      const choices = {...mapping, ...options, ...fixed};
      await importFile({kind, file, choices, onSent: setSent}).unwrap();
      setWork({kind: 'syncing', fileName: file.name});
      await sync.now();
    });
  }

  function map(field: ImportField, column: string): void {
    setMapping({...mapping, [field]: column});
  }

  return {read, mapping, options, work, sent, failure, open, answer, map, refresh, save};
}
