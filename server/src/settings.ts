import {z} from 'zod';
import type {Gateway} from './deliveries/smsGateway';

const needed = (what: string): {error: string} => ({error: `Set it to ${what}.`});

/** A line such as `SMS_GATEWAY_URL=` in an environment file leaves the setting unset. */
function optional<Setting extends z.ZodType>(
  setting: Setting,
): z.ZodType<z.output<Setting> | undefined> {
  return z.preprocess(value => value || undefined, setting.optional()).optional();
}

const count = z.coerce.number().int().positive();

const gatewayFields = z
  .string()
  .regex(/\{(to|digits)\}/, needed('fields that hold {to} or {digits}'))
  .includes('{body}', needed('fields that hold {body}'))
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Set it to JSON, also for a form.');
      return z.NEVER;
    }
  });

const formFields = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])).optional();

const everySetting = z.object({
  DATABASE_URL: z.url(needed("PostgreSQL's address")),
  SECRET: z.string(needed('at least 32 random characters')).min(32),
  PUBLIC_URL: z.url({protocol: /^https?$/, ...needed('the address that phones use')}),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  OPEN_SIGN_UP: z.stringbool().default(false),
  TRUSTED_PROXIES: z.string().default('loopback'),
  REQUESTS_PER_MINUTE: count.default(3_000),
  SMS_GATEWAY_URL: optional(
    z
      .url({protocol: /^https?$/, ...needed("your SMS gateway's address")})
      // `fetch` refuses such an address, with an error that would put it in the log.
      .refine(url => !/^https?:\/\/[^/]*@/i.test(url), needed('an address without a password')),
  ),
  SMS_GATEWAY_TOKEN: optional(z.string().trim()),
  SMS_GATEWAY_HEADER: optional(
    z
      .string()
      .trim()
      .regex(/^[\w-]+:[ -~]+$/, needed('one header, such as "X-Api-Key: 1234"')),
  ),
  SMS_GATEWAY_FORMAT: optional(z.enum(['json', 'form'], needed('json or form'))),
  SMS_GATEWAY_FIELDS: optional(gatewayFields),
  SMS_PER_NUMBER_PER_HOUR: count.default(10),
  SMS_PER_COMPANY_PER_HOUR: count.default(300),
});

const environment = everySetting.refine(
  given =>
    given.SMS_GATEWAY_FORMAT !== 'form' || formFields.safeParse(given.SMS_GATEWAY_FIELDS).success,
  {path: ['SMS_GATEWAY_FIELDS'], ...needed("one flat object, since a form can't nest")},
);

export type Settings = z.infer<typeof environment>;

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const {data, error} = environment.safeParse(env);
  if (data) return data;
  throw new Error(error.issues.map(issue => `${issue.path.join()}: ${issue.message}`).join('\n'));
}

export function gatewayIn(settings: Settings): Gateway | null {
  const {SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: token, SMS_GATEWAY_HEADER: header} = settings;
  if (!url) return null;
  const headers: Gateway['headers'] = token ? {authorization: `Bearer ${token}`} : {};
  if (header) {
    const colon = header.indexOf(':');
    headers[header.slice(0, colon).toLowerCase()] = header.slice(colon + 1).trim();
  }
  return {
    url,
    headers,
    format: settings.SMS_GATEWAY_FORMAT ?? 'json',
    fields: settings.SMS_GATEWAY_FIELDS ?? {to: '{to}', body: '{body}'},
  };
}
