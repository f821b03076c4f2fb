import { homedir } from 'node:os';
import { join } from 'node:path';

import type { Command } from 'commander';

import { pathAsTyped } from '../input-files';
import { printJson, printText } from '../output/terminal';
import { openOpsSession, type OpsSession } from '../session';

export function wantsJson(command: Command): boolean {
  return command.optsWithGlobals<{ json?: true }>().json === true;
}

export function signIn(): Promise<OpsSession> {
  return openOpsSession(process.env, pathAsTyped(process.env.CHOCKS_HOME || join(homedir(), '.chocks')));
}

// Signs in, does the work, and prints its result as JSON or for a person.
export async function runSignedIn<Result>(
  command: Command,
  work: (ops: OpsSession) => Promise<Result>,
  describe: (result: Result) => string,
  asJson: (result: Result) => unknown = (result) => result,
): Promise<Result> {
  const ops = await signIn();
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
