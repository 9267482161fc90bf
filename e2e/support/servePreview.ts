import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the preview into a temporary directory and serves it on a free port. */
export async function servePreview() {
  const { build, preview } = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'ritulaya-preview-'));
  const config = {
    configFile: path.join(__dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error' as const,
    build: { outDir, minify: false },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls?.local[0],
    async stop() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}
