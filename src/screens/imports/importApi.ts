import type {ImportChoices, ImportCounts, ImportKind, ImportPreview} from '@draybook/domain';
import type {AxiosRequestConfig} from 'axios';
import type {PickedFile} from '../../device/Device';
import {onlineApi} from '../../services/onlineApi';

/** As long as the server waits for a request: 20 MB takes minutes on a weak signal. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** The most rows of each kind that a preview lists. Its counts cover the whole file. */
const MOST_LISTED = 2_000;

type Upload = {
  kind: ImportKind;
  file: PickedFile;
  choices: ImportChoices;
  onSent(share: number): void;
};

function requestFor(url: string, {file, onSent}: Upload, params: object): AxiosRequestConfig {
  const data = new FormData();
  file.appendTo(data, 'file');
  return {
    method: 'POST',
    url,
    params,
    data,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onSent(progress),
  };
}

export const {usePreviewImportMutation, useImportFileMutation} = onlineApi.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation<ImportPreview, Upload>({
      query: upload =>
        requestFor(`/imports/${upload.kind}/preview`, upload, {
          ...upload.choices,
          limit: MOST_LISTED,
        }),
    }),
    importFile: build.mutation<ImportCounts, Upload>({
      query: upload => requestFor(`/imports/${upload.kind}`, upload, upload.choices),
    }),
  }),
});
