import type {Phone} from './Shot';

/** Syncs news to this phone alone, so that the shots after it find the demo unchanged. */
export async function tellPhone(
  phone: Phone,
  news: {changes?: object; removed?: object},
): Promise<void> {
  await phone.page.route(
    /\/sync\?/,
    async route => {
      const response = await route.fetch();
      await route.fulfill({json: {...(await response.json()), ...news}});
    },
    {times: 1},
  );
  await phone.tap(phone.t('sync.now'));
}
