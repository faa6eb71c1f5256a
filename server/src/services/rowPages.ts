import type { RowRepository, VersionRange } from '../database/productionTypes.js';
import { listFieldNames } from '../merge/entities.js';
import type { EntityName } from '../schemas/entityFields.js';
import type { PulledTable } from '../schemas/sync.js';

/** How many versions one query measures. It bounds the work of a page, however long the history. */
const VERSION_WINDOW_SIZE = 2000;

interface PageExtent {
  /** The last version that the page covers. */
  version: number;
  byteCount: number;
  entities: Set<EntityName>;
}

interface RowPage {
  version: number;
  byteCount: number;
  tables: PulledTable[];
}

async function measurePage(rows: RowRepository, range: VersionRange, byteLimit: number): Promise<PageExtent> {
  const entities = new Set<EntityName>();
  let byteCount = 0;
  for (
    let afterVersion = range.afterVersion;
    afterVersion < range.untilVersion;
    afterVersion += VERSION_WINDOW_SIZE
  ) {
    const untilVersion = Math.min(afterVersion + VERSION_WINDOW_SIZE, range.untilVersion);
    for (const size of await rows.listSizes({ ...range, afterVersion, untilVersion })) {
      entities.add(size.entity);
      byteCount += size.byteCount;
      if (byteCount >= byteLimit) return { version: size.version, byteCount, entities };
    }
  }
  return { version: range.untilVersion, byteCount, entities };
}

/** Reads the earliest rows of `range`, up to the one that reaches `byteLimit`. */
export async function readRowPage(
  rows: RowRepository,
  range: VersionRange,
  byteLimit: number,
): Promise<RowPage> {
  const { version, byteCount, entities } = await measurePage(rows, range, byteLimit);
  const pageRange = { ...range, untilVersion: version };
  // A first page holds the production's own row even if it was edited last, so the app can name it at once.
  if (range.afterVersion === 0) entities.add('production');

  const reads = [...entities].map(async (entity) => {
    const tuples = await rows.listTuples(entity === 'production' ? range : pageRange, entity);
    return { entity, fieldNames: listFieldNames(entity), rows: tuples };
  });
  return { version, byteCount, tables: await Promise.all(reads) };
}
