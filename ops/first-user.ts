import { program } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { newPassword } from './new-password';
import { printFailure, printText } from './output/terminal';

// An account that already exists is refused: anyone with the app's API key could have made it.
async function addFirstUser(
  email: string,
  { name, project }: { name: string; project: string },
): Promise<void> {
  const auth = getAuth(initializeApp({ projectId: project }));
  const password = newPassword();
  const { uid } = await auth.createUser({ email, displayName: name, password });
  await auth.setCustomUserClaims(uid, { role: 'ops' });
  printText(`${email} now has the role ops.\nPassword, shown only now: ${password}`);
}

program
  .name('npx tsx ops/first-user.ts')
  .description("Make a project's first ops user, with Google's application default credentials.")
  .argument('<email>')
  .requiredOption('--name <name>')
  .requiredOption('--project <id>')
  .action(addFirstUser)
  .parseAsync()
  .catch((error: Error) => printFailure(error.message));
