import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';

async function openStatement(phone: Phone): Promise<void> {
  await phone.go('Customer', {id: (await rowNamed(phone, 'customers', 'Corner Pantry')).id});
  await phone.tap(phone.t('downloads.statement'));
}

async function openExport(phone: Phone): Promise<void> {
  await phone.go('Settings');
  await phone.tap(phone.t('downloads.export'));
}

export const shots: Shot[] = [
  {name: 'statement', role: 'rep', open: openStatement},
  {
    name: 'statement-dates',
    role: 'rep',
    open: phone => openStatement(phone).then(() => phone.tap(phone.t('downloads.periods.dates'))),
  },
  {name: 'export', role: 'manager', open: openExport},
];
