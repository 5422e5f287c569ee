import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs one of the expo package's executables offline, and parses its JSON output. */
export function runExpoTool(executableName, commandArguments, appVariant = '') {
  const executablePath = require.resolve(`expo/bin/${executableName}`);
  const output = execFileSync(process.execPath, [executablePath, ...commandArguments, '--json'], {
    cwd: path.resolve(__dirname, '../..'),
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}
