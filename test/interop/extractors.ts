import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PYTHON_EXTRACT = 'import sys, zipfile; zipfile.ZipFile(sys.argv[1]).extractall()';

/** Each returns a command that extracts into the working directory. */
const COMMANDS = {
  unzip: (zipPath) => ['unzip', '-q', zipPath],
  '7z': (zipPath, password) => ['7z', 'x', `-p${password}`, zipPath],
  bsdtar: (zipPath, password) => ['bsdtar', '--passphrase', password, '-xf', zipPath],
  'bsdtar from a pipe': (zipPath, password) => [
    'sh',
    '-c',
    'cat "$0" | bsdtar --passphrase "$1" -xf -',
    zipPath,
    password,
  ],
  'Python zipfile': (zipPath) => ['python3', '-c', PYTHON_EXTRACT, zipPath],
};

export const EXTRACTOR_NAMES = Object.keys(COMMANDS);
export const AES_EXTRACTOR_NAMES = ['7z', 'bsdtar', 'bsdtar from a pipe'];

/** Returns the command's output. Throws unless it exits with status 0. */
export function runCommand(
  [command, ...commandArguments],
  { cwd, timeZone = process.env.TZ } = {},
) {
  const env = { ...process.env, LC_ALL: 'C.UTF-8', TZ: timeZone };
  return execFileSync(command, commandArguments, { cwd, env, encoding: 'utf8' });
}

/** Extracts `archive` and returns `readFile`'s result for each file, and '' for each empty directory. */
export function extractWith(
  extractorName,
  archive,
  { password = 'unused', timeZone, readFile = (filePath) => readFileSync(filePath, 'latin1') } = {},
) {
  const cwd = mkdtempSync(path.join(tmpdir(), 'zip-interop-'));
  try {
    runCommand(COMMANDS[extractorName](fileURLToPath(archive.uri), password), { cwd, timeZone });
    const files = {};
    for (const entry of readdirSync(cwd, { recursive: true, withFileTypes: true })) {
      const entryPath = path.join(entry.parentPath, entry.name);
      const relativePath = path.relative(cwd, entryPath);
      if (entry.isFile()) files[relativePath] = readFile(entryPath);
      else if (readdirSync(entryPath).length === 0) files[`${relativePath}/`] = '';
    }
    return files;
  } finally {
    rmSync(cwd, { recursive: true });
  }
}
