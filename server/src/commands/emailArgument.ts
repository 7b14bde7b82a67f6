import { ConfigurationError } from '../environment.ts';

export function readEmailArgument(scriptName: string): string {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) {
    throw new ConfigurationError(`Usage: npm run ${scriptName} -- <e-mail address>`);
  }
  return email;
}
