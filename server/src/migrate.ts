import dotenv from 'dotenv';
import { parseDatabaseUrl } from './config/config.js';
import { runMigrations } from './database/runMigrations.js';
import { exitWithError } from './exitWithError.js';

async function migrateDatabase(): Promise<void> {
  dotenv.config({ quiet: true });
  const names = await runMigrations(parseDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
}

migrateDatabase().catch(exitWithError);
