import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { runCommand } from '../runCommand';
import { runNpx } from './runNpx';
import { runWithTemporaryDirectory } from './temporaryDirectory';

const PLATFORMS = ['ios', 'android'] as const;

/** Metro writes each source path relative to the project root, with a leading slash. */
const ENTRY_PATH = '/index.ts';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|test|e2e|scripts)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
  return schema.parse(JSON.parse(await readFile(path, 'utf8')));
}

function checkSourcePaths(platform: string, sourcePaths: string[]): void {
  // A change in Metro's path format must not make this check pass vacuously.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    throw new Error(`The ${platform} source map does not list the entry point ${ENTRY_PATH}`);
  }
  const forbiddenPaths = sourcePaths.filter((path) => FORBIDDEN_PATH_PATTERN.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle has development files:\n${forbiddenPaths.join('\n')}`);
  }
}

async function checkProductionBundles(outputDirectory: string): Promise<void> {
  await runNpx([
    'expo',
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--no-bytecode',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]);
  const { fileMetadata } = await readJson(join(outputDirectory, 'metadata.json'), metadataSchema);
  for (const platform of PLATFORMS) {
    const sourceMapPath = join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
    const { sources } = await readJson(sourceMapPath, sourceMapSchema);
    checkSourcePaths(platform, sources);
    console.log(`The ${platform} bundle has ${sources.length} modules and no development file.`);
  }
}

runCommand(() => runWithTemporaryDirectory(checkProductionBundles));
