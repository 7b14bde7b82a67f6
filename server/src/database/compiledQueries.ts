import type { Compilable, CompiledQuery, Expression } from 'kysely';

import type { Database } from './connection.ts';
import { PREPARED } from './preparedStatements.ts';

interface SelectQuery<Row> extends Compilable<Row> {
  modifyEnd: (modifier: Expression<unknown>) => Compilable<Row>;
}

/** Stands for a parameter's value while a query is compiled. Any computation with a symbol throws. */
function createPlaceholders<Parameters extends object>(parameters: Parameters): Parameters {
  return Object.fromEntries(Object.keys(parameters).map(name => [name, Symbol(name)])) as Parameters;
}

/**
 * Returns the function that runs a query whose SQL is the same for every call, and which is compiled and prepared once.
 * `buildQuery` receives placeholders, which it may only bind as values: it must not branch on them.
 */
export function compileOnce<Parameters extends object, Row>(
  buildQuery: (database: Database, parameters: Parameters) => SelectQuery<Row>,
): (database: Database, parameters: Parameters) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;

  return async (database, parameters) => {
    query ??= buildQuery(database, createPlaceholders(parameters)).modifyEnd(PREPARED).compile();
    const values = query.parameters.map(value =>
      typeof value === 'symbol' ? parameters[value.description as keyof Parameters] : value,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters: values });
    return rows;
  };
}
