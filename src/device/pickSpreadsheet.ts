import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {PickedFile} from './Device';

/** Mail and file apps often label a CSV as plain text, or as an old Excel file. */
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.plainText, types.xls].flat();

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({type: SPREADSHEET_TYPES});
    const name = file.name ?? 'spreadsheet';
    const type = file.type ?? 'application/octet-stream';
    const uri = await lastingCopyOf(file.uri);
    return {
      name,
      sizeBytes: file.size,
      appendTo: (form, field) => form.append(field, {uri, name, type}),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** iOS deletes a picked file within minutes, and the import sends it again after the review. */
async function lastingCopyOf(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'spreadsheet'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri;
}
