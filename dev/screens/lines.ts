import {drinkNamed} from '../demo/drinks';
import type {Phone} from './Shot';

/** Puts a case of each on the line editor that is open. */
export async function addLines(phone: Phone, names: string[]): Promise<void> {
  await phone.tap(phone.t('catalogue.addProduct'));
  for (const name of names) {
    await phone.fill(phone.t('catalogue.search'), name);
    await phone.tap(name);
  }
  await phone.tap(phone.t('kit.done'));
}

export function fillCases(phone: Phone, name: string, text: string): Promise<void> {
  const label = phone.t('counting.casesOf', {size: drinkNamed(name).caseSize});
  return phone.fill(`${name}, ${label}`, text);
}
