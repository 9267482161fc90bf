import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** `relativePath` is resolved against the project root; missing directories are created. */
export async function writeResource(
  relativePath: string,
  content: string | Buffer,
): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}
