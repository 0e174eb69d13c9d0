import type {PickedFile} from '../../../src/device/Device';
import {pickedFile} from '../../standIns/files';

export function pickWithFileInput(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.xlsx';
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? pickedFile(file.name, file) : null);
    });
    input.click();
  });
}
