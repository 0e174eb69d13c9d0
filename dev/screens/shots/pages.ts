import type {Locator} from '@playwright/test';
import {demoPerson} from '../../demo/people';
import {TEST_PASSWORD} from '../../logins';
import type {Phone, Shot} from '../Shot';

/** A picture taken while the next page still loads comes out at a desktop's width. */
async function follow(control: Locator): Promise<void> {
  await control.click();
  await control.page().waitForLoadState('networkidle');
}

async function signIn({page, serverUrl}: Phone, password = TEST_PASSWORD): Promise<void> {
  await page.goto(`${serverUrl}/sign-in`);
  await page.fill('#email', demoPerson('manager').email);
  await page.fill('#password', password);
  await follow(page.locator('main button').first());
}

async function invite(phone: Phone): Promise<void> {
  await signIn(phone);
  await phone.page.click('main a');
  await phone.page.fill('#name', 'Second Driver');
  await phone.page.selectOption('#role', 'driver');
  await follow(phone.page.locator('main button').last());
}

async function followInvite(phone: Phone): Promise<void> {
  await invite(phone);
  await phone.page.goto(await phone.page.innerText('#link'));
}

/** The hosted pages. */
export const shots: Shot[] = [
  {name: 'sign-in', role: null, open: phone => signIn(phone, 'wrong')},
  {
    name: 'new-company',
    role: null,
    open: ({page, serverUrl}) => page.goto(`${serverUrl}/companies/new`),
  },
  {name: 'companies', role: null, open: phone => signIn(phone)},
  {name: 'people', role: null, open: invite},
  {
    name: 'person',
    role: null,
    async open(phone): Promise<void> {
      await signIn(phone);
      await phone.page.click('main a');
      await phone.page.getByText(demoPerson('driver').email).click();
      await phone.page.locator('details[open]').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'open-links',
    role: null,
    async open(phone): Promise<void> {
      await invite(phone);
      await phone.page.click('summary');
      await phone.page.click('details[open] button.soft');
      await phone.page.locator('form[action*="/resets/"]').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'details',
    role: null,
    open: phone => signIn(phone).then(() => follow(phone.page.locator('a[href$="/details"]'))),
  },
  {
    name: 'export',
    role: null,
    open: phone => signIn(phone).then(() => follow(phone.page.locator('a[href$="/export"]'))),
  },
  {name: 'invite', role: null, open: followInvite},
  {
    name: 'link-used',
    role: null,
    async open(phone): Promise<void> {
      const {page} = phone;
      await followInvite(phone);
      await page.fill('#email', `driver-${Date.now()}@example.com`);
      await page.fill('#password', TEST_PASSWORD);
      await page.click('main button');
      await page.waitForSelector('output');
      await page.goto(page.url());
    },
  },
];
