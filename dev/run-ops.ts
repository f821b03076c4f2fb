import { execFile } from 'node:child_process';
import { join } from 'node:path';

type OpsRun = { exitCode: number | null; stdout: string; stderr: string };

// Runs one of the ground staff's scripts in a process of its own, as they do.
export function runOps(
  commandLine: string[],
  env: Record<string, string>,
  script: string = 'ops/main.ts',
): Promise<OpsRun> {
  const options = { cwd: join(__dirname, '..'), env: { ...process.env, ...env }, maxBuffer: Infinity };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', script, ...commandLine],
      options,
      (_, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
