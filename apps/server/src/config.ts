import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { StartupError } from './errors';

export type Environment = Readonly<Record<string, string | undefined>>;

/** Relative to the working directory, which npm sets to the repository root. */
const ENV_FILE_PATH = '.env';

/** Returns the non-blank settings of the process environment and, with lower priority, of the .env file. */
export function readEnvironment(): Environment {
  const fileSettings = existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) : {};
  const entries = [...Object.entries(fileSettings as Environment), ...Object.entries(process.env)];
  return Object.fromEntries(entries.filter(([, value]) => value?.trim()));
}

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check((value) => Number.isInteger(value) && value >= minimum && value <= maximum, message),
  );
}

function createChoiceSchema<const Choice extends string>(...choices: Choice[]): v.GenericSchema<string, Choice> {
  return v.pipe(v.string(), v.trim(), v.toLowerCase(), v.picklist(choices, `must be one of ${choices.join(', ')}`));
}

/** The schema's output is convert(text). An exception from convert becomes an issue with message. */
function createConversionSchema<Output>(
  convert: (text: string) => Output,
  message: string,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return convert(dataset.value);
      } catch {
        addIssue({ message });
        return NEVER;
      }
    }),
  );
}

const splitList = (text: string): string[] => text.split(',').map((item) => item.trim());

function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

const privateKeyFileSchema = createConversionSchema(
  (filePath) => validatePrivateKey(readFileSync(filePath, 'utf8')),
  'must name a readable file that holds a private key in PEM format',
);

const serviceAccountFileSchema = createConversionSchema((filePath) => {
  const fileSchema = v.object({ project_id: v.string(), client_email: v.string(), private_key: v.string() });
  const file = v.parse(fileSchema, JSON.parse(readFileSync(filePath, 'utf8')));
  return { projectId: file.project_id, email: file.client_email, privateKey: validatePrivateKey(file.private_key) };
}, "must name a readable JSON file that holds a Google service account's key");

const pathTemplateSchema = v.pipe(
  v.string(),
  v.check(
    (template) => ['{date}', '{hour}', '{step}'].every((placeholder) => template.includes(placeholder)),
    'must contain {date}, {hour} and {step}',
  ),
);

const generalSchema = v.object({
  DATABASE_URL: v.pipe(
    v.string(),
    v.check((url) => URL.canParse(url) && /^postgres(ql)?:/.test(url), 'must be a postgres:// URL'),
  ),
  DATABASE_POOL_SIZE: v.optional(createIntegerSchema(2, 1000), '10'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createIntegerSchema(0, 65_535), '3000'),
  TRUSTED_PROXIES: v.optional(
    v.pipe(
      v.string(),
      v.transform(splitList),
      v.everyItem(
        (item) => ipaddr.isValid(item) || ipaddr.isValidCIDR(item),
        'must be a comma-separated list of IP addresses or CIDR ranges',
      ),
    ),
    '127.0.0.1,::1',
  ),
  LOG_LEVEL: v.optional(createChoiceSchema('debug', 'info', 'warn', 'error', 'silent'), 'info'),
  PREMIUM_PRODUCT_ID: v.optional(v.string(), 'premium'),
  PREMIUM_PRODUCT_TYPE: v.optional(createChoiceSchema('subscription', 'one-time'), 'subscription'),
});

const fcmSchema = v.object({ FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema });

const apnsSchema = v.object({
  APNS_KEY_FILE: privateKeyFileSchema,
  APNS_KEY_ID: v.string(),
  APNS_TEAM_ID: v.string(),
  APNS_BUNDLE_ID: v.string(),
  APNS_ENVIRONMENT: v.optional(createChoiceSchema('production', 'sandbox'), 'production'),
});

const smtpSchema = v.object({
  SMTP_HOST: v.string(),
  SMTP_PORT: v.optional(createIntegerSchema(1, 65_535), '587'),
  SMTP_FROM: v.pipe(v.string(), v.includes('@', 'must contain an e-mail address')),
});

const smtpLoginSchema = v.object({ SMTP_USER: v.string(), SMTP_PASSWORD: v.string() });

const appStoreSchema = v.object({
  APP_STORE_KEY_FILE: privateKeyFileSchema,
  APP_STORE_KEY_ID: v.string(),
  APP_STORE_ISSUER_ID: v.string(),
  APP_STORE_BUNDLE_ID: v.string(),
  APP_STORE_APPLE_ID: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
  APP_STORE_ROOT_CERTIFICATE_FILES: createConversionSchema(
    (text) => splitList(text).map((filePath) => new X509Certificate(readFileSync(filePath)).raw),
    'must be a comma-separated list of readable certificate files',
  ),
  // Apple's Xcode and LocalTesting environments skip the signature check, so they are not choices.
  APP_STORE_ENVIRONMENT: v.optional(createChoiceSchema('production', 'sandbox'), 'production'),
});

const googlePlaySchema = v.object({
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  GOOGLE_PLAY_PACKAGE_NAME: v.string(),
});

const forecastSchema = v.object({
  FORECAST_SOURCE_URL: v.pipe(
    v.string(),
    v.check((url) => URL.canParse(url) && /^https?:/.test(url), 'must be an http:// or https:// URL'),
  ),
  FORECAST_ATMOSPHERE_PATH: v.optional(pathTemplateSchema, 'gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}'),
  FORECAST_WAVE_PATH: v.optional(
    pathTemplateSchema,
    'gfs.{date}/{hour}/wave/gridded/gfswave.t{hour}z.global.0p25.f{step}.grib2',
  ),
  FORECAST_LAST_STEP_HOURS: v.optional(
    v.pipe(createIntegerSchema(3, 384), v.multipleOf(3, 'must be a multiple of 3')),
    '180',
  ),
});

type Group<Schema extends v.GenericSchema> = v.InferOutput<Schema> | null;

export type ForecastConfig = v.InferOutput<typeof forecastSchema>;

/** Validated settings by name. A `_FILE` setting holds the file's content; a group is null when it is not configured. */
export interface ServerConfig extends v.InferOutput<typeof generalSchema> {
  readonly fcm: Group<typeof fcmSchema>;
  readonly apns: Group<typeof apnsSchema>;
  readonly smtp: Group<typeof smtpSchema>;
  readonly smtpLogin: Group<typeof smtpLoginSchema>;
  readonly appStore: Group<typeof appStoreSchema>;
  readonly googlePlay: Group<typeof googlePlaySchema>;
  readonly forecast: ForecastConfig | null;
}

/** Throws a StartupError that names each invalid setting, and each one that a partly configured group lacks. */
export function parseServerConfig(environment: Environment): ServerConfig {
  const problems: string[] = [];

  function parseGroup<Schema extends v.GenericSchema>(schema: Schema): Group<Schema> {
    const result = v.safeParse(schema, environment, { message: 'must be set', abortPipeEarly: true });
    if (result.success) return result.output;
    problems.push(...result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`));
    return null;
  }

  function parseOptionalGroup<Schema extends v.GenericSchema & { entries: v.ObjectEntries }>(
    schema: Schema,
  ): Group<Schema> {
    const entries = Object.entries(schema.entries);
    if (entries.some(([name, entry]) => entry.type !== 'optional' && environment[name])) return parseGroup(schema);
    parseGroup(v.partial(v.object(schema.entries)));
    return null;
  }

  const general = parseGroup(generalSchema);
  const groups = {
    fcm: parseOptionalGroup(fcmSchema),
    apns: parseOptionalGroup(apnsSchema),
    smtp: parseOptionalGroup(smtpSchema),
    smtpLogin: parseOptionalGroup(smtpLoginSchema),
    appStore: parseOptionalGroup(appStoreSchema),
    googlePlay: parseOptionalGroup(googlePlaySchema),
    forecast: parseOptionalGroup(forecastSchema),
  };
  if (!general || problems.length > 0) throw new StartupError(`Invalid configuration: ${problems.join('; ')}`);
  return { ...general, ...groups };
}
