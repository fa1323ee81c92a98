// Runs React Native's codegen, and checks the Kotlin modules against the generated Java classes.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';
import {listMissingOverrides} from './kotlinSignatures';

const OUTPUT_DIRECTORY = 'build/codegen';
const MODULES_DIRECTORY = 'android/app/src/tv/java/app/afterstay/modules';

/** Returns the directory of the generated Java classes. */
function runCodegen(): string {
  const {name, type, jsSrcsDir, android} = packageJson.codegenConfig;
  const schemaPath = path.join(OUTPUT_DIRECTORY, 'schema.json');
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  execFileSync(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    jsSrcsDir,
  ]);
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
    `--libraryType=${type}`,
  ]);
  return path.join(
    OUTPUT_DIRECTORY,
    'java',
    ...android.javaPackageName.split('.'),
  );
}

function readKotlinClass(className: string): string {
  return readFileSync(path.join(MODULES_DIRECTORY, `${className}.kt`), 'utf8');
}

function listProblems(specPath: string): string[] {
  const specName = path.basename(specPath, '.java');
  const moduleName = specName.replace(/^Native(\w+)Spec$/, '$1Module');
  const missingOverrides = listMissingOverrides(
    readFileSync(specPath, 'utf8'),
    readKotlinClass(moduleName),
  );
  const problems = missingOverrides.map(
    signature => `${moduleName} does not override ${signature}`,
  );
  if (!readKotlinClass('TvPackage').includes(`${specName}.NAME`)) {
    problems.push(`TvPackage does not register ${moduleName}`);
  }
  return problems;
}

const javaDirectory = runCodegen();
const specPaths = readdirSync(javaDirectory).map(fileName =>
  path.join(javaDirectory, fileName),
);
const problems = specPaths.flatMap(listProblems);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`The Kotlin implements all ${specPaths.length} generated specs.`);
}
