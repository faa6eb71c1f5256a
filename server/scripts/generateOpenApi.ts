import { writeFileSync } from 'node:fs';
import { buildOpenApiJson } from '../src/contract/openApiDocument.js';

writeFileSync(new URL('../openapi.json', import.meta.url), buildOpenApiJson());
