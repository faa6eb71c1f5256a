import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { expect, test } from 'vitest';
import { parseConfig } from '../../src/config/config.js';
import { BASE_ENVIRONMENT } from '../support/testServer.js';

test.each(['DATABASE_URL', 'JWT_SECRET', 'SMTP_URL', 'MAIL_FROM', 'FILE_STORAGE_DIRECTORY'])(
  '%s has no default',
  (name) => {
    expect(() => parseConfig({ ...BASE_ENVIRONMENT, [name]: '' })).toThrow(`${name}: is required`);
  },
);

test.each([
  ['JWT_SECRET', 'too short'],
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://127.0.0.1/spikebook'],
  ['SMTP_URL', 'https://127.0.0.1'],
])('an invalid %s is named, without its value', (name, value) => {
  const parseInvalidConfig = (): unknown => parseConfig({ ...BASE_ENVIRONMENT, [name]: value });
  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});

test('CORS_ORIGINS is a comma-separated list', () => {
  const { corsOrigins } = parseConfig({ ...BASE_ENVIRONMENT, CORS_ORIGINS: 'http://a.test, http://b.test' });
  expect(corsOrigins).toEqual(['http://a.test', 'http://b.test']);
});

test('.env.example lacks only the secret', () => {
  const example = dotenv.parse(readFileSync(new URL('../../.env.example', import.meta.url)));
  expect(() => parseConfig(example)).toThrow(/:\n {2}JWT_SECRET: is required$/);
});
