import type { ScriptRows } from '../../domain/cues/scriptAnnotations';
import type { EntityName, Row } from '../../domain/entities';
import type { PageRange } from '../../domain/pdfPages';
import { ENTITY_TABLES, getColumnName } from '../entityTables';
import type { SqlReader } from '../LocalStore';
import { decodeRecords, type FieldValues } from '../rowCodec';

export interface DraftKey {
  productionId: string;
  scriptFileId: string;
}

const IN_PRODUCTION = 'production_id = (SELECT production_id FROM request)';
const IN_DRAFT = `${IN_PRODUCTION} AND script_file_id = (SELECT script_file_id FROM request)`;

/** Returns a subquery that gives the rows of `source`, which has the columns of `entity`, as one JSON array. */
function buildJsonRows(entity: EntityName, source: string): string {
  const fields = ['id', ...Object.keys(ENTITY_TABLES[entity].columns)];
  const pairs = fields.map((field) => `'${field}', ${getColumnName(field)}`).join(', ');
  return `(SELECT json_group_array(json_object(${pairs})) FROM ${source})`;
}

function parseJsonRows<Entity extends EntityName>(entity: Entity, json: string): Row<Entity>[] {
  const records = JSON.parse(json) as FieldValues[];
  decodeRecords(entity, records);
  return records as Row<Entity>[];
}

/** One statement, because each further one would wait for the screen's rendering before it is sent. */
const PAGE_ROWS_SQL = `
  WITH request (production_id, script_file_id, first_page, last_page) AS (VALUES (?, ?, ?, ?)),
    page_anchors AS MATERIALIZED (
      SELECT anchor_id FROM visible_anchor_positions
      WHERE ${IN_DRAFT} AND page BETWEEN (SELECT first_page FROM request) AND (SELECT last_page FROM request)),
    page_cues AS MATERIALIZED (
      SELECT * FROM visible_cues WHERE ${IN_PRODUCTION} AND anchor_id IN page_anchors
      UNION ALL SELECT * FROM visible_cues
      WHERE ${IN_PRODUCTION} AND standby_anchor_id IN page_anchors AND anchor_id NOT IN page_anchors),
    page_notes AS (SELECT * FROM visible_notes WHERE ${IN_PRODUCTION} AND anchor_id IN page_anchors),
    page_links AS MATERIALIZED (
      SELECT * FROM visible_chart_links WHERE ${IN_PRODUCTION} AND anchor_id IN page_anchors),
    used_positions AS (
      SELECT * FROM visible_anchor_positions WHERE ${IN_DRAFT} AND anchor_id IN (
        SELECT anchor_id FROM page_anchors
        UNION ALL SELECT anchor_id FROM page_cues
        UNION ALL SELECT standby_anchor_id FROM page_cues)),
    linked_charts AS MATERIALIZED (
      SELECT id, title, order_key FROM visible_charts
      WHERE ${IN_PRODUCTION} AND id IN (SELECT chart_id FROM page_links)),
    chart_numbers AS (
      SELECT id, row_number() OVER (ORDER BY order_key, id) + (
        SELECT count(*) FROM visible_charts
        WHERE ${IN_PRODUCTION} AND order_key < (SELECT min(order_key) FROM linked_charts)) AS number
      FROM visible_charts WHERE ${IN_PRODUCTION}
        AND order_key BETWEEN (SELECT min(order_key) FROM linked_charts) AND (SELECT max(order_key) FROM linked_charts))
  SELECT ${buildJsonRows('anchorPosition', 'used_positions')} AS positions,
    ${buildJsonRows('cue', 'page_cues')} AS cues,
    ${buildJsonRows('note', 'page_notes')} AS notes,
    ${buildJsonRows('chartLink', 'page_links')} AS chartLinks,
    (SELECT json_group_array(json_object('id', id, 'title', title, 'number', number))
     FROM chart_numbers JOIN linked_charts USING (id)) AS charts`;

/** The cues, standbys, notes and links on the pages of `range`, with the positions of all their anchors. */
export async function readPageRows(
  reader: SqlReader,
  { productionId, scriptFileId }: DraftKey,
  range: PageRange,
): Promise<ScriptRows> {
  const [result] = await reader.query<Record<keyof ScriptRows, string>>(PAGE_ROWS_SQL, [
    productionId,
    scriptFileId,
    ...range,
  ]);
  const { positions, cues, notes, chartLinks, charts } = result!;
  return {
    positions: parseJsonRows('anchorPosition', positions),
    cues: parseJsonRows('cue', cues),
    notes: parseJsonRows('note', notes),
    chartLinks: parseJsonRows('chartLink', chartLinks),
    charts: JSON.parse(charts) as ScriptRows['charts'],
  };
}
