import { grantAdminRole } from '../features/operations/admin/adminRole.ts';
import { readEmailArgument } from './emailArgument.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async ({ database }) => {
  const email = readEmailArgument('grant-admin');
  await grantAdminRole(database, email);
  console.log(`${email} is an administrator and can sign in at /admin.`);
});
