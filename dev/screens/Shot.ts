import type {Rows, Symbology, TableName} from '@draybook/domain';
import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {PermissionName} from '../../src/device/Device';
import type {DemoRole} from '../preview/phoneWindow';

/**
 * One picture. Each file in `shots/` exports its area's list as `shots`.
 *
 * A shot starts on a fresh phone, but shares the demo company with the shots after it.
 */
export type Shot = {
  name: string;
  /** Null is signed out. */
  role: DemoRole | null;
  /** Leads from the app's first screen to the one in the picture. */
  open?(phone: Phone): Promise<unknown>;
};

/** Each step resolves once the screen has come to rest. */
export type Phone = {
  page: Page;
  serverUrl: string;
  /** The app's words, in the language of the picture. */
  t: TFunction;
  go(routeName: string, params?: object): Promise<void>;
  /** Taps what has this text or accessibility label. A whole match wins over a part. */
  tap(text: string): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  scan(code: string, symbology?: Symbology): Promise<void>;
  offline(): Promise<void>;
  deny(permission: PermissionName, status?: 'denied' | 'blocked'): Promise<void>;
  /** The role's rows on the server, to find the demo's ids. */
  rows<Table extends TableName>(table: Table): Promise<Rows[Table][]>;
};
