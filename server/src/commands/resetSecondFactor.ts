import { resetSecondFactor } from '../features/operations/admin/secondFactor/totp.ts';
import { readEmailArgument } from './emailArgument.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async connection => {
  const email = readEmailArgument('reset-second-factor');
  await resetSecondFactor(connection, email);
  console.log(`${email} is signed out everywhere, and enrolls a new key at the next sign-in at /admin.`);
});
