import { cp, symlink } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { runCommand } from '../runCommand';
import { findAndroidViolations } from './androidConfig';
import { findIosViolations } from './iosConfig';
import { runNpx } from './runNpx';
import { runWithTemporaryDirectory } from './temporaryDirectory';

const PREBUILD_INPUT_PATHS = ['package.json', 'app.config.ts', 'plugins', 'assets'];

/** Works on a copy, because `expo prebuild` rewrites package.json, ios/ and android/. */
async function generateNativeProjects(projectDirectory: string): Promise<void> {
  for (const path of PREBUILD_INPUT_PATHS) {
    await cp(path, join(projectDirectory, path), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  await runNpx(['expo', 'prebuild', '--no-install'], projectDirectory);
}

async function checkNativeConfig(projectDirectory: string): Promise<void> {
  await generateNativeProjects(projectDirectory);
  const violations = [
    ...(await findAndroidViolations(projectDirectory)),
    ...(await findIosViolations(projectDirectory)),
  ];
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log('The native config has exactly the expected permissions and the ML Kit block.');
}

runCommand(() => runWithTemporaryDirectory(checkNativeConfig));
