import {setTimeout as sleep} from 'node:timers/promises';
import {OUT_OF_VIEW_MS} from '@draybook/domain';
import type {Page} from '@playwright/test';
import {createInstance} from 'i18next';
import {en} from '../../src/i18n/en';
import {es} from '../../src/i18n/es';
import {Client} from '../client';
import {fetchTokens} from '../preview/devApi';
import {findOnTop} from './findOnTop';
import type {Look} from './looks';
import {watchForRest} from './rest';
import type {Phone, Shot} from './Shot';

export type Stage = {look: Look; previewUrl: string; serverUrl: string};

export async function openPhone(
  page: Page,
  {look, previewUrl, serverUrl}: Stage,
  role: Shot['role'],
): Promise<Phone> {
  const {language, theme, fontScale} = look;
  const rest = watchForRest(page);

  const query = new URLSearchParams({
    server: serverUrl,
    language,
    theme,
    fontScale: String(fontScale),
    role: role ?? '',
  });
  await page.goto(`${previewUrl}/phone.html?${query}`);
  await page.locator('#app > *').first().waitFor();
  if (role) await page.waitForFunction(() => window.navigationRef.isReady());
  await rest();

  let lastCode: string | undefined;
  return {
    page,
    serverUrl,
    t: await createInstance().init({
      lng: language,
      resources: {en: {translation: en}, es: {translation: es}},
      interpolation: {escapeValue: false},
    }),
    async go(name, params) {
      const action = {type: 'NAVIGATE', payload: {name, params}};
      await page.evaluate(navigate => window.navigationRef.dispatch(navigate), action);
      await rest();
    },
    async tap(text) {
      const target = await findOnTop(page, (layer, exact) =>
        layer.getByText(text, {exact}).or(layer.getByLabel(text, {exact})),
      );
      await target.click();
      await rest();
    },
    async fill(label, text) {
      const field = await findOnTop(page, (layer, exact) =>
        layer
          .getByLabel(label, {exact})
          .or(layer.getByPlaceholder(label, {exact}))
          .and(page.locator('input, textarea')),
      );
      await field.fill(text);
      await rest();
    },
    async scan(text, symbology) {
      if (text === lastCode) await sleep(OUT_OF_VIEW_MS);
      lastCode = text;
      await page.waitForFunction(() => window.standIns.camera.isActive);
      await page.evaluate(code => window.standIns.camera.show(code.text, code.symbology), {
        text,
        symbology,
      });
      await rest();
    },
    async offline() {
      await page.evaluate(() => window.standIns.network.setConnected(false));
      await rest();
    },
    async deny(name, status = 'blocked') {
      await page.evaluate(denial => window.standIns.permissions.set(denial.name, denial.status), {
        name,
        status,
      });
    },
    async rows(table) {
      if (!role) throw new Error('A signed-out phone has no rows.');
      const books = await new Client(serverUrl, await fetchTokens(serverUrl, role)).books();
      return Object.values(books[table]);
    },
  };
}
