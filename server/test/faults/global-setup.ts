import {rm} from 'node:fs/promises';
import type {TestProject} from 'vitest/node';
import {compileServer} from '../processes/compile-server';

declare module 'vitest' {
  export interface ProvidedContext {
    compiledDirectory: string;
  }
}

export async function setup(project: TestProject) {
  const compiledDirectory = await compileServer();
  project.provide('compiledDirectory', compiledDirectory);
  return () => rm(compiledDirectory, {recursive: true});
}
