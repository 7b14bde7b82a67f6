import { deleteAccountByEmail } from '../features/operations/accountData/accountDeletion.ts';
import { readEmailArgument } from './emailArgument.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async ({ database }) => {
  const email = readEmailArgument('delete-account');
  await deleteAccountByEmail(database, email);
  console.log(`The account of ${email} is deleted. The running server deletes its photos.`);
});
