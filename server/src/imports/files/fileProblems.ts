import {importLimits, type Refusal} from '@draybook/domain';
import {HttpProblem} from '../../http/problems';

function refuse(status: number, {code, ...figures}: Refusal, message: string): HttpProblem {
  return new HttpProblem(status, code, message, figures);
}

export function fileTooLarge(): HttpProblem {
  const {megabytes} = importLimits;
  return refuse(413, {code: 'fileTooLarge', megabytes}, `The file is over ${megabytes} MB.`);
}

export function tooManyRows(): HttpProblem {
  const {rows} = importLimits;
  return refuse(413, {code: 'tooManyRows', rows}, `The file has more than ${rows} rows.`);
}

export function sheetTooLarge(): HttpProblem {
  const message = 'The file has too many cells. Copy the columns that you need to a new file.';
  return refuse(413, {code: 'sheetTooLarge'}, message);
}

export function unreadableFile(): HttpProblem {
  const message = 'The file is damaged, has a password, or is neither CSV nor XLSX.';
  return refuse(400, {code: 'unreadableFile'}, `${message} Save it again as XLSX or CSV UTF-8.`);
}

export function strayQuote(row: number): HttpProblem {
  return refuse(400, {code: 'strayQuote', row}, `A quotation mark in row ${row} is out of place.`);
}

export function emptyFile(): HttpProblem {
  return refuse(400, {code: 'emptyFile'}, 'The file has no rows under its column names.');
}

export function noHeader(): HttpProblem {
  return refuse(400, {code: 'noHeader'}, 'The file needs a row of column names at the top.');
}
