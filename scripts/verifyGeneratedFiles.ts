// Regenerates the OpenAPI file and the app's API types, and fails if either changes.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/domain/apiTypes.d.ts'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate:api');
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);
if (stalePaths.length > 0)
  throw new Error(`${stalePaths.join(' and ')} did not match the schemas; commit the regenerated files`);
