import type { Command } from 'commander';

import { printJson, printText } from '../output/terminal';
import type { OpsSession } from '../session';

export function wantsJson(command: Command): boolean {
  return command.optsWithGlobals<{ json?: true }>().json === true;
}

// Signs in, does the work, and prints its result as JSON or for a person.
export async function runSignedIn<Result>(
  command: Command,
  work: (ops: OpsSession) => Promise<Result>,
  describe: (result: Result) => string,
  asJson: (result: Result) => unknown = (result) => result,
): Promise<Result> {
  // Loaded here, so that `check` and `--help` start without the Firebase SDK.
  const { openOpsSession } = await import('../session');
  const ops = await openOpsSession(process.env);
  try {
    const result = await work(ops);
    if (wantsJson(command)) printJson(asJson(result));
    else printText(describe(result));
    return result;
  } finally {
    await ops.close();
  }
}

export function examples(...commands: string[]): string {
  return ['\nExamples:', ...commands.map((command) => `  npm run -s ops -- ${command}`)].join('\n');
}
