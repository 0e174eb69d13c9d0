import {createResetLink} from './accounts/passwordResets';
import {newSecret} from './accounts/secrets';
import {findUserByEmail} from './accounts/users';
import {connect} from './database/connect';
import {readSettings} from './settings';

/** The operator's way to let in an administrator who is locked out. */
async function printResetLink(email: string | undefined): Promise<void> {
  if (!email) throw new Error('Usage: npm run reset-link -w server -- <e-mail address>');
  const settings = readSettings(process.env);
  const db = connect(settings.DATABASE_URL);
  try {
    const user = await findUserByEmail(db, email.toLowerCase());
    if (!user) throw new Error(`No account has the address ${email}.`);
    const reset = {userId: user.id, orgId: null, createdBy: null};
    const path = await createResetLink(db, new Date(), reset, newSecret());
    console.log(new URL(path, settings.PUBLIC_URL).href);
  } finally {
    await db.destroy();
  }
}

printResetLink(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
