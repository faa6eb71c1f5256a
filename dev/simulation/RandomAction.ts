import { ENTITY_TABLES } from '../../src/database/entityTables';
import type { FieldValues } from '../../src/database/rowCodec';
import { listRows } from '../../src/database/visibleRows';
import type { EntityFields, EntityName, RowChange } from '../../src/domain/entities';
import { createId, getAnchorPositionId, getPlacementId, getScoreCellId } from '../../src/domain/ids';
import type { SeededRandom } from '../testing/SeededRandom';
import type { TestDevice } from '../testing/TestDevice';
import { FIELD_BUILDERS, type FieldSource } from './randomFields';

/** Fields that the app sets only when it creates a row. */
const FIXED_FIELDS = ['chartId', 'sectionId', 'authorId', 'fileKey'];

function getNewRowId(entity: EntityName, fields: FieldValues): string {
  const { chartId, subjectId, anchorId, scriptFileId, barId, performerId, count } =
    fields as unknown as EntityFields['placement'] &
      EntityFields['anchorPosition'] &
      EntityFields['scoreCell'];
  if (entity === 'placement') return getPlacementId(chartId, subjectId);
  if (entity === 'anchorPosition') return getAnchorPositionId(anchorId, scriptFileId);
  if (entity === 'scoreCell') return getScoreCellId(barId, performerId, count);
  return createId();
}

/** Builds the changes of one action from what `device` shows. */
export class RandomAction {
  private readonly changes: RowChange[] = [];
  private readonly source: FieldSource;

  constructor(
    private readonly device: TestDevice,
    private readonly productionId: string,
    private readonly random: SeededRandom,
  ) {
    const createText = (): string => `é✓ ${random.getInteger(0, 2 ** 31)}`;
    this.source = {
      random,
      userId: device.session.userId,
      createText,
      pickId: async (entity) => (await this.findId(entity)) ?? this.addCreate(entity),
      importFile: () => device.importFile(productionId, `%PDF-1.7 ${createText()}`),
    };
  }

  async buildChanges(entity: EntityName): Promise<RowChange[]> {
    const isSingleRow = entity === 'production' || entity === 'groundPlan';
    // A row with a derived id is edited by creating it again.
    const isCreateOnly = entity === 'scriptAnchor' || ENTITY_TABLES[entity].clearedFields !== undefined;
    const id = await this.findId(entity);
    if (isSingleRow) {
      if (id) await this.addUpdate(entity, id);
    } else if (!id || isCreateOnly || this.random.getBoolean(0.15)) {
      await this.addCreate(entity);
    } else if (entity === 'stroke' || this.random.getBoolean(0.2)) {
      this.changes.push({ entity, id, op: 'delete' });
    } else {
      await this.addUpdate(entity, id);
    }
    return this.changes;
  }

  private async findId(entity: EntityName): Promise<string | undefined> {
    const rows = await listRows(this.device.store, entity, this.productionId);
    // Drawn even for an empty list, so that the sequence depends less on the outcome of earlier steps.
    const fraction = this.random.getFraction();
    return rows[Math.floor(fraction * rows.length)]?.id;
  }

  private async addCreate(entity: EntityName): Promise<string> {
    const fields = await FIELD_BUILDERS[entity](this.source);
    const id = getNewRowId(entity, fields);
    this.changes.push({ entity, id, op: 'create', fields } as RowChange);
    return id;
  }

  private async addUpdate(entity: EntityName, id: string): Promise<void> {
    const entries = Object.entries(await FIELD_BUILDERS[entity](this.source)).filter(
      ([name]) => !FIXED_FIELDS.includes(name) && this.random.getBoolean(0.6),
    );
    // Now and then an edit is one that the server refuses.
    const textEntry = entries.find(([name]) => name === 'text');
    if (textEntry && this.random.getBoolean(0.1)) textEntry[1] = 'x'.repeat(2001);
    this.changes.push({ entity, id, op: 'update', fields: Object.fromEntries(entries) } as RowChange);
  }
}
