import type {FastifyBaseLogger} from 'fastify';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {giveBack, spend, type Allowance} from '../http/allowances';
import {HttpProblem} from '../http/problems';
import type {Services, Text} from '../services';

const HOUR_MS = 60 * 60_000;

/** E.164. A local number of a company that has no country can only go out as its digits. */
export function numberToDial({to, country}: Text): string {
  return parsePhoneNumberFromString(to, country ?? undefined)?.number ?? to.replace(/[^\d+]/g, '');
}

function hourly(key: string, times: number, whose: string): Allowance {
  const message = `${whose} has had its ${times} texts for this hour. Sign off by photo.`;
  return {
    key,
    times,
    periodMs: HOUR_MS,
    refusal: () => new HttpProblem(429, 'tooManyTexts', message),
  };
}

/** Texts cost money, and can pester whoever has the number. One that fails doesn't count. */
export async function sendWithinCaps(
  {db, clock, sendText, policy: {textsPerHour}}: Services,
  orgId: string,
  text: Text,
  log: FastifyBaseLogger,
): Promise<void> {
  if (!sendText) throw new HttpProblem(409, 'noGateway', 'This server has no SMS gateway.');
  if (!text.to) throw new HttpProblem(409, 'noPhone', 'This store has no phone number.');
  const caps = [
    hourly(`texts ${orgId} ${numberToDial(text)}`, textsPerHour.number, 'This number'),
    hourly(`texts ${orgId}`, textsPerHour.company, 'This company'),
  ];
  await spend(db, clock(), caps);
  try {
    await sendText(text);
  } catch (error) {
    log.warn(error, 'A text was not sent');
    await giveBack(db, caps);
    throw new HttpProblem(502, 'textFailed', 'The SMS gateway did not take the text.');
  }
}
