import {z} from 'zod';

const needed = (what: string): {error: string} => ({error: `Set it to ${what}.`});

/** A line such as `SMS_GATEWAY_URL=` in an environment file leaves the setting unset. */
function optional<Setting extends z.ZodType>(
  setting: Setting,
): z.ZodType<z.output<Setting> | undefined> {
  return z.preprocess(value => value || undefined, setting.optional()).optional();
}

const environment = z.object({
  DATABASE_URL: z.url(needed("PostgreSQL's address")),
  SECRET: z.string(needed('at least 32 random characters')).min(32),
  PUBLIC_URL: z.url({protocol: /^https?$/, ...needed('the address that phones use')}),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  OPEN_SIGN_UP: z.stringbool().default(false),
  TRUSTED_PROXIES: z.string().default('loopback'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3_000),
  SMS_GATEWAY_URL: optional(
    z
      .url({protocol: /^https?$/, ...needed("your SMS gateway's address")})
      // `fetch` refuses such an address, with an error that would put it in the log.
      .refine(url => !/^https?:\/\/[^/]*@/i.test(url), needed('an address without a password')),
  ),
  SMS_GATEWAY_TOKEN: optional(z.string().trim()),
});

export type Settings = z.infer<typeof environment>;

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const {data, error} = environment.safeParse(env);
  if (data) return data;
  throw new Error(error.issues.map(issue => `${issue.path.join()}: ${issue.message}`).join('\n'));
}
