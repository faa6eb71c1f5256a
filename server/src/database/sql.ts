import pg from 'pg';
import { ServiceError } from '../serviceError.js';

/**
 * SQLSTATE classes: 08 connection, 25006 read-only standby, 3D missing database, 40 rollback, 53 resources,
 * 55 not accepting connections, 57 shutdown or cancel.
 */
const TRANSIENT_STATE_PATTERN = /^(08|25006|3D|40|53|55|57)/;

/** Runs parameterised statements on the pool or on one transaction's connection. */
export interface Sql {
  queryRows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  queryRow<Row>(text: string, values: unknown[]): Promise<Row | null>;
  queryRequiredRow<Row>(text: string, values: unknown[]): Promise<Row>;
  queryTuples(text: string, values: unknown[]): Promise<unknown[][]>;
  /** Returns the number of rows affected. */
  execute(text: string, values?: unknown[]): Promise<number>;
}

const statementNames = new Map<string, string>();

/** A named statement is parsed once per connection. The set of texts is fixed, so the map is bounded. */
function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** Throws `service_unavailable` for a failure that a retry may cure, and any other error as it is. */
export function rethrowDatabaseError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !TRANSIENT_STATE_PATTERN.test(error.code ?? '')) throw error;
  throw new ServiceError('service_unavailable', 'The database is unavailable', { cause: error });
}

interface Connection {
  query(config: pg.QueryConfig): Promise<pg.QueryResult>;
}

export function createSql(connection: Connection): Sql {
  function runQuery(config: pg.QueryConfig | pg.QueryArrayConfig): Promise<pg.QueryResult> {
    return connection.query({ ...config, name: getStatementName(config.text) }).catch(rethrowDatabaseError);
  }

  return {
    async queryRows<Row>(text: string, values?: unknown[]) {
      return (await runQuery({ text, values })).rows as Row[];
    },
    async queryRow<Row>(text: string, values: unknown[]) {
      return ((await runQuery({ text, values })).rows[0] as Row | undefined) ?? null;
    },
    async queryRequiredRow<Row>(text: string, values: unknown[]) {
      const row = (await runQuery({ text, values })).rows[0] as Row | undefined;
      if (!row) throw new Error(`Expected a row from: ${text}`);
      return row;
    },
    async queryTuples(text, values) {
      return (await runQuery({ text, values, rowMode: 'array' })).rows as unknown[][];
    },
    async execute(text, values) {
      return (await runQuery({ text, values })).rowCount ?? 0;
    },
  };
}

export function toDate(milliseconds: number | null): Date | null {
  return milliseconds === null ? null : new Date(milliseconds);
}

/**
 * Restricts `select`, which ends in a WHERE clause, to the ids in the array $2, with one index lookup each.
 * Given `id = ANY($2)`, the planner scans all rows of a production that its statistics underestimate.
 */
export function buildLookupById(select: string): string {
  return `
    SELECT found.* FROM unnest($2::uuid[]) AS requested (id),
      LATERAL (${select} AND id = requested.id LIMIT 1) AS found`;
}
