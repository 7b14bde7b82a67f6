import { ConfigurationError } from '../environment.ts';
import { grantAdminRole } from '../features/admin/adminRole.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async ({ database }) => {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) {
    throw new ConfigurationError('Usage: npm run grant-admin -- <e-mail address>');
  }

  await grantAdminRole(database, email);
  console.log(`${email} is an administrator and can sign in at /admin.`);
});
