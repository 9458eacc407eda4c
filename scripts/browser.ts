import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import sirv from 'sirv';

export const DIST = join(__dirname, '../dist');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const QUIET = ['gpu', 'quic', 'background-networking', 'component-update', 'sync'].map(
  (part) => `--disable-${part}`,
);

/** Playwright's launch options for the Chromium on PATH. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  const executablePath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
  if (!executablePath) throw new Error('No Chromium on PATH.');
  return { executablePath, args: [...QUIET, '--no-first-run'] };
}

/** Serves a built web app on a free loopback port. */
export async function serve(folder = DIST): Promise<{ url: string; close: () => void }> {
  if (!existsSync(join(folder, 'index.html'))) throw new Error('Run `npm run build` first.');
  const server = createServer(sirv(folder));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
