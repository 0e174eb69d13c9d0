import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';
import type {PickedFile} from './Device';

/** Mail and file apps often label a CSV as plain text, or as an old Excel file. */
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.plainText, types.xls].flat();

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({type: SPREADSHEET_TYPES});
    const name = file.name ?? 'spreadsheet';
    const type = file.type ?? 'application/octet-stream';
    return {
      name,
      sizeBytes: file.size,
      appendTo: (form, field) => form.append(field, {uri: file.uri, name, type}),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
