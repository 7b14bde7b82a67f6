import type { z } from 'zod';

export class ConfigurationError extends Error {}

/** Parses environment variables, treating an empty one as unset. The error names every missing or invalid setting. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, { error: issue => (issue.input === undefined ? 'Not set' : undefined) });
  if (result.success) {
    return result.data;
  }

  const issueLines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigurationError(['Invalid environment variables:', ...issueLines].join('\n'));
}

/** Runs a program, and reports a ConfigurationError by its message alone, without a stack trace. */
export async function runEntryPoint(runProgram: () => Promise<void>): Promise<void> {
  try {
    await runProgram();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
