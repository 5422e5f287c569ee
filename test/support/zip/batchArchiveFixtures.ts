import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createEngineHarness } from './createEngineHarness';

export const FIXTURE_PASSWORD = 'secret';

export function readFixture(relativePath) {
  return readFileSync(path.join(__dirname, '../../fixtures/batch-archives', relativePath));
}

/** The inputs of every fixture, numbered so that a scan lists them in the fixtures' order. */
export const FIXTURE_FILES = {
  '1-notes.txt': readFixture('input/notes.txt').toString('latin1'),
  '2-empty.txt': readFixture('input/empty.txt').toString('latin1'),
  '3-random.bin': readFixture('input/random.bin').toString('latin1'),
};

/** A harness whose native library answers with `batchArchiveBytes`. */
export function createFixtureHarness(batchArchiveBytes) {
  const harness = createEngineHarness(FIXTURE_FILES);
  harness.hooks.zipFiles = ({ outputUri }) =>
    writeFileSync(fileURLToPath(outputUri), batchArchiveBytes);
  return harness;
}
