import {afterEach, expect, test, vi} from 'vitest';
import {dateOn, localDayOf} from '../../src/device/localDay';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each(['Pacific/Pago_Pago', 'Europe/Madrid', 'Pacific/Kiritimati'])(
  'a day comes back from the calendar unchanged in %s',
  timeZone => {
    vi.stubEnv('TZ', timeZone);

    expect(localDayOf(dateOn('2027-03-01'))).toBe('2027-03-01');
  },
);
