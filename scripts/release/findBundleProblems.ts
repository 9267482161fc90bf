const MAX_BYTECODE_BYTES = 7_000_000;
const TOOLING_PATH_PATTERN = /^(dev|test|e2e|scripts)\//;

export interface ReleaseBundle {
  platform: string;
  /** The size of the Hermes bytecode. */
  byteCount: number;
  /** Relative to the project root. */
  modulePaths: string[];
}

export function findBundleProblems({
  platform,
  byteCount,
  modulePaths,
}: ReleaseBundle): string[] {
  const problems = modulePaths
    .filter(modulePath => TOOLING_PATH_PATTERN.test(modulePath))
    .map(modulePath => `The ${platform} bundle contains ${modulePath}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}
