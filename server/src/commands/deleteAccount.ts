import { ConfigurationError } from '../environment.ts';
import { deleteAccountByEmail } from '../features/accountData/accountDeletion.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async ({ database }) => {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) {
    throw new ConfigurationError('Usage: npm run delete-account -- <e-mail address>');
  }

  await deleteAccountByEmail(database, email);
  console.log(`The account of ${email} is deleted. The running server deletes its photos.`);
});
