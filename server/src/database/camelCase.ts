// CamelCasePlugin renames identifiers by copying a query's whole tree, and again for each level of subqueries.
// Renaming them while the SQL is written gives the same statement without a copy.
import {
  CamelCasePlugin,
  type IdentifierNode,
  type KyselyConfig,
  type PluginTransformQueryArgs,
  PostgresDialect,
  type PostgresPool,
  PostgresQueryCompiler,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  convertToSnakeCase(name: string): string {
    return this.snakeCase(name);
  }
}

const resultPlugin = new CamelCaseResultPlugin();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override visitIdentifier({ name }: IdentifierNode): void {
    super.visitIdentifier({ kind: 'IdentifierNode', name: resultPlugin.convertToSnakeCase(name) });
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

/** Names are camelCase in queries and results, and snake_case in PostgreSQL. */
export function createCamelCaseConfig(pool: PostgresPool): KyselyConfig {
  return { dialect: new SnakeCaseDialect({ pool }), plugins: [resultPlugin] };
}
