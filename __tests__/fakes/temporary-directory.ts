import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const createdPaths = [];

afterAll(() => {
  for (const path of createdPaths) rmSync(path, { recursive: true, force: true });
});

/** The directory is removed after the last test of the file. */
export function createTemporaryDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'nidan-'));
  createdPaths.push(path);
  return path;
}
