// `npm start -- ARGS` is `cargo-ride demo ARGS`, with its data kept in the checkout.
import { resolve } from 'node:path';

process.env.DATA_DIR ||= resolve('.data');
// npm runs scripts in the package's folder, but paths are typed from where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'demo');

// A signal to npm reaches only the shell between us, so follow when that goes.
const shell = process.ppid;
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid);
}, 250).unref();

await import('../apps/server/dist/cargo-ride.js');
