import {
  importFields,
  importLimits,
  type ColumnMapping,
  type ImportField,
  type ImportPreview,
} from '@draybook/domain';
import {useState} from 'react';
import type {PickedFile} from '../../../device/Device';
import {useWorkspace} from '../../../hooks/workspace';
import type {Problem} from '../../../services/problems';
import {useImportProductsMutation, usePreviewImportMutation} from './importApi';

export type Work = {kind: 'reading' | 'saving' | 'syncing'; fileName: string};

export type Import = {
  /** The last file that the server could read, and what it made of it. */
  read: {file: PickedFile; preview: ImportPreview} | null;
  mapping: ColumnMapping;
  work: Work | null;
  /** How much of the file has left the phone, from 0 to 1. */
  sent: number;
  failure: {fileName: string; problem: Problem} | null;
  open(file: PickedFile): Promise<void>;
  map(field: ImportField, column: string): void;
  /** Brings the preview in line with the chosen columns. False if that failed. */
  refresh(): Promise<boolean>;
  /** Imports the file and pulls its products. False if the import failed. */
  save(): Promise<boolean>;
};

/** Names every field, so that the server guesses none behind the user's back. */
function inFull(mapping: ColumnMapping): ColumnMapping {
  return Object.fromEntries(importFields.map(field => [field, mapping[field] ?? '']));
}

export function useImport(): Import {
  const {sync} = useWorkspace();
  const [previewImport] = usePreviewImportMutation();
  const [importProducts] = useImportProductsMutation();
  const [read, setRead] = useState<Import['read']>(null);
  const [mapping, setMapping] = useState<ColumnMapping>({});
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

  function load(file: PickedFile, chosen: ColumnMapping): Promise<boolean> {
    return attempt({kind: 'reading', fileName: file.name}, async () => {
      const preview = await previewImport({file, mapping: chosen, onSent: setSent}).unwrap();
      setRead({file, preview});
      setMapping(inFull(preview.mapping));
      setWork(null);
    });
  }

  async function open(file: PickedFile): Promise<void> {
    const {bytes, megabytes} = importLimits;
    if ((file.sizeBytes ?? 0) <= bytes) await load(file, {});
    else setFailure({fileName: file.name, problem: {code: 'fileTooLarge', megabytes}});
  }

  async function refresh(): Promise<boolean> {
    if (!read) return false;
    const previewed = inFull(read.preview.mapping);
    const isCurrent = importFields.every(field => previewed[field] === mapping[field]);
    return isCurrent || load(read.file, mapping);
  }

  async function save(): Promise<boolean> {
    if (!read) return false;
    const {file} = read;
    return attempt({kind: 'saving', fileName: file.name}, async () => {
      await importProducts({file, mapping, onSent: setSent}).unwrap();
      setWork({kind: 'syncing', fileName: file.name});
      await sync.now();
    });
  }

  function map(field: ImportField, column: string): void {
    setMapping({...mapping, [field]: column});
  }

  return {read, mapping, work, sent, failure, open, map, refresh, save};
}
