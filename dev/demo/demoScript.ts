import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { typesetScript, type TypesetScript } from './typesetScript';

export function typesetDemoScript(): Promise<TypesetScript> {
  return typesetScript(readFileSync(join(__dirname, 'script.txt'), 'utf8'));
}
