import { writeFileSync } from 'node:fs';
import { createDocument } from 'zod-openapi';
import { entityFieldsSchema } from '../src/schemas/entityFields.js';

const document = createDocument({
  openapi: '3.1.0',
  info: { title: 'Spikebook API', version: '1.0.0' },
  components: { schemas: { EntityFields: entityFieldsSchema } },
});

writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
