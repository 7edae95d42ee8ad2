import { CamelCasePlugin, PostgresQueryCompiler } from 'kysely';

/** As a plugin it would copy each query's tree and each row to rename them, so we take only its spelling rules. */
class LetterCase extends CamelCasePlugin {
  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }

  override camelCase(name: string): string {
    return super.camelCase(name);
  }
}

const letterCase = new LetterCase();

export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(letterCase.snakeCase(name));
  }
}

export const camelCase = (name: string): string => letterCase.camelCase(name);
