// Parses the production settings from environment variables.
import { isSecureUrl } from '@demitasse/core'
import * as z from 'zod'

const PUBLIC_URL_MESSAGE = 'must be an https origin with no path (http is allowed on loopback)'
const TURN_URL_PATTERN = /^turns?:([\w.:[\]-]+)(\?transport=(udp|tcp))?$/

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
])

function isTurnUrl(text) {
  const hostAndPort = text.match(TURN_URL_PATTERN)?.[1]
  return hostAndPort !== undefined && URL.canParse(`https://${hostAndPort}`)
}

function createListSchema(isValidItem, itemDescription) {
  const message = `must be a comma-separated list of ${itemDescription}`
  return z
    .string(message)
    .transform((text) => text.split(',').map((item) => item.trim()))
    .refine((items) => items.every(isValidItem), message)
}

const environmentSchema = z.object({
  DATABASE_URL: z.string('must be a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: z
    .url({ error: PUBLIC_URL_MESSAGE, abort: true })
    .refine((url) => isSecureUrl(url) && new URL(url).pathname === '/', PUBLIC_URL_MESSAGE),
  HOST: z.union([z.ipv6(), z.hostname()], 'must be a host name or IP address').default('127.0.0.1'),
  PORT: z.coerce.number('must be a port from 1 to 65535').int().min(1).max(65535).default(3000),
  SERVER_SECRET: z.string('must be a random string of at least 32 characters').min(32),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string('must contain an e-mail address').regex(/[^\s<]@[^\s>]/),
  TURN_URLS: createListSchema(isTurnUrl, 'turn: or turns: URLs'),
  TURN_SECRET: z.string("must be coturn's static-auth-secret").regex(/\S/),
  TRUST_PROXY: createListSchema(
    (text) => proxyAddressSchema.safeParse(text).success,
    'IP addresses or CIDR ranges',
  ).default(['loopback']),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
})

/** Throws an error that names every missing or invalid variable. */
export function parseSettings(environment) {
  const { data, error } = environmentSchema.safeParse(environment)
  if (error) {
    const problems = new Set(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`))
    throw new Error([...problems].join('; '))
  }
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    host: data.HOST,
    port: data.PORT,
    serverSecret: data.SERVER_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    turnUrls: data.TURN_URLS,
    turnSecret: data.TURN_SECRET,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  }
}
