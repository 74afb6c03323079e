import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const positiveIntegerSchema = z.coerce.number().int().min(1);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http(s):// URL' });

/** The keys are environment variables; docs/settings.md describes each. */
const settingsSchema = z
  .object({
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlSchema
      .regex(/^https?:\/\/[^/?#]+\/?$/, 'expected an origin without a path')
      .transform((url) => url.replace(/\/$/, '')),
    TRUSTED_PROXIES: createListSchema(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges'),
    ),
    SECRET_KEY: z.string().min(32),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    REQUESTS_PER_MINUTE: positiveIntegerSchema.default(6000),

    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    DATABASE_POOL_SIZE: positiveIntegerSchema.min(4).default(10),

    AI_THREAD_COUNT: positiveIntegerSchema.default(2),

    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp(s):// URL' }),
    MAIL_FROM: z.string().includes('@'),

    STORAGE_DRIVER: z.enum(['disk', 's3']).default('disk'),
    STORAGE_DIRECTORY: z.string().default('data'),
    STORAGE_QUOTA_MB: positiveIntegerSchema.default(5000),
    S3_BUCKET: z.string().default(''),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: httpUrlSchema.optional(),

    APP_STORE_URL: httpUrlSchema.optional(),
    PLAY_STORE_URL: httpUrlSchema.optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>')
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().default('com.shortroll.app'),
    ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
      z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected SHA-256 values like AB:CD:...'),
    ),

    APP_STORE_ROOT_CERTIFICATE_FILES: createListSchema(z.string().min(1)),
    APP_STORE_APPLE_ID: positiveIntegerSchema.optional(),
    APP_STORE_BUNDLE_ID: z.string().default('com.shortroll.app'),
    APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
    APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
    GOOGLE_PLAY_KEY_FILE: z.string().optional(),
  })
  .superRefine((settings, context) => {
    if (settings.APP_STORE_ROOT_CERTIFICATE_FILES.length > 0 && !settings.APP_STORE_APPLE_ID) {
      context.addIssue({ code: 'custom', path: ['APP_STORE_APPLE_ID'] });
    }
    for (const name of ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const) {
      if (settings.STORAGE_DRIVER === 's3' && settings[name] === '') {
        context.addIssue({ code: 'custom', path: [name] });
      }
    }
  });
export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each wrong setting, without its value. Empty values count as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values ? `${name}: ${issue.message}` : `${name} is required`;
  });
  throw new Error(`Invalid settings. ${problems.join('; ')}`);
}
