import type {Shot} from '../Shot';

export const shots: Shot[] = [
  {name: 'drawer', role: 'keeper', open: phone => phone.tap(phone.t('kit.menu'))},
  {name: 'settings', role: 'manager', open: phone => phone.go('Settings')},
  {
    name: 'companies',
    role: 'manager',
    open: phone => phone.go('Settings').then(() => phone.tap('Northgate Drinks')),
  },
  {name: 'outbox-empty', role: 'keeper', open: phone => phone.go('Outbox')},
  {
    name: 'outbox-unreadable',
    role: 'keeper',
    async open(phone) {
      await phone.page.evaluate(async () => {
        const {storage} = window.device;
        const formatKey = (await storage.getAllKeys()).find(key => key.endsWith('/format'))!;
        await storage.setItem(formatKey.replace(/format$/, 'outbox/damaged'), '{"entity":');
      });
      await phone.page.route('**/health', route =>
        route.fulfill({json: {service: 'draybook'}, headers: {'access-control-allow-origin': '*'}}),
      );
      await phone.page.reload();
      await phone.tap(phone.t('sync.blocked'));
      await phone.go('Outbox');
    },
  },
];
