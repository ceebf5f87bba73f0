import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { scratchDir } from './scratch-dir';

const nginx = '/usr/sbin/nginx';
export const hasNginx = existsSync(nginx);

export async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs a site for the current test, changing only its ports and paths: on loopback, before `upstream`. */
export async function startNginx(site: string, upstream: string) {
  const dir = await scratchDir();
  const port = await freePort();
  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    { cwd: dir, stdio: 'pipe' },
  );
  const localSite = site
    .replace(/listen 443/, `listen 127.0.0.1:${port}`)
    .replace('http://127.0.0.1:3000', upstream)
    .replaceAll(/\/(etc|var)\/\S+\//g, `${dir}/`);
  const buffers = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    name => `${name}_temp_path ${dir}/${name};`,
  );
  await writeFile(
    join(dir, 'nginx.conf'),
    `daemon off; master_process off; pid ${dir}/pid; events {}
    http { access_log ${dir}/access.log; ${buffers.join(' ')} ${localSite} }`,
  );
  const child = spawn(nginx, ['-e', 'stderr', '-c', join(dir, 'nginx.conf')], {
    stdio: 'inherit',
  });
  onTestFinished(() => void child.kill());
  await expect.poll(() => existsSync(join(dir, 'pid'))).toBe(true);

  const ca = await readFile(join(dir, 'fullchain.pem'));
  return {
    url: `https://127.0.0.1:${port}`,
    /** Trusts the site's certificate, and calls from a loopback address of its own. */
    agentAt: (localAddress: string) =>
      new Agent({ ca, localAddress, keepAlive: true }),
    accessLog: () => readFile(join(dir, 'access.log'), 'utf8'),
  };
}
