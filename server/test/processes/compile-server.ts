import {execFile} from 'node:child_process';
import {mkdir, mkdtemp} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';

const MODULES_DIRECTORY = join(__dirname, '../../node_modules');

/** Compiles the server as `npm run build` does. The caller deletes the returned directory. */
export async function compileServer(): Promise<string> {
  // The output resolves its packages from here, and no other tool reads it.
  const cacheDirectory = join(MODULES_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, {recursive: true});
  const outputDirectory = await mkdtemp(join(cacheDirectory, 'afterstay-'));
  await promisify(execFile)(process.execPath, [
    join(MODULES_DIRECTORY, 'typescript/bin/tsc'),
    ...['--project', __dirname, '--outDir', outputDirectory],
  ]);
  return outputDirectory;
}
