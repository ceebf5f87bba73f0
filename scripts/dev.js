// The demo from its sources and the browser app through Vite, each reloading on save.
import { spawn } from 'node:child_process';
import './install-if-needed.js';

const port = process.env.PORT || '3000';
process.env.SERVER_URL = `http://127.0.0.1:${port}`;

const { createServer } = await import('vite');
const app = await createServer({
  configFile: 'apps/mobile/web/vite.config.mts',
});
await app.listen();
console.log(`\nEdit and see at ${app.resolvedUrls.local[0]}`);

const watch = ['watch', '--clear-screen=false', 'apps/server/src/cli/main.ts'];
spawn('tsx', [...watch, 'demo', ...process.argv.slice(2)], {
  stdio: 'inherit',
}).on('exit', code => process.exit(code ?? 1));
