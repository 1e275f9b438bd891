import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs an installed package's command and returns its stdout. A failure's message holds stderr. */
export async function runNpx(args: string[], workingDirectory = process.cwd()): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...args], {
    cwd: workingDirectory,
  });
  return stdout;
}
