// Prepared statements, for routes where building and planning a query would cost
// more than running it.

import {
  CamelCasePlugin,
  type Compilable,
  type CompiledQuery,
  type UnknownRow,
} from 'kysely';
import type { Pool } from 'pg';
import type { Database } from './database';

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** `buildQuery` runs once. It writes each parameter as sql`$1`, sql`$2` and so on. */
export function createPreparedQuery<Row>(
  name: string,
  buildQuery: (db: Database) => Compilable<Row>
) {
  let query: CompiledQuery<Row> | undefined;
  return async (
    { db, pool }: { db: Database; pool: Pool },
    values: unknown[]
  ): Promise<Row[]> => {
    query ??= buildQuery(db).compile();
    const { sql: text, queryId, parameters } = query;
    if (parameters.length > 0) {
      throw new Error(
        `Prepared query ${name} binds a value; use sql.lit or $n.`
      );
    }
    const { rows } = await pool.query<UnknownRow>({ name, text, values });
    const result = await camelCasePlugin.transformResult({
      queryId,
      result: { rows },
    });
    return result.rows as Row[];
  };
}
