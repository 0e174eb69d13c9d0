import type {PickedFile} from '../../src/device/Device';
import type {StandIn} from './StandIn';

export type FileControls = {
  /** The file that the user picks next. With none on offer, they back out. */
  offer(name: string, bytes: Uint8Array<ArrayBuffer> | string): void;
};

export function createFiles(): StandIn<'pickSpreadsheet', FileControls> {
  const offered: PickedFile[] = [];
  return {
    parts: {pickSpreadsheet: async () => offered.shift() ?? null},
    controls: {
      offer(name, bytes) {
        offered.push(pickedFile(name, new Blob([bytes])));
      },
    },
  };
}

export function pickedFile(name: string, content: Blob): PickedFile {
  return {
    name,
    sizeBytes: content.size,
    appendTo: (form, field) => form.append(field, content, name),
  };
}
