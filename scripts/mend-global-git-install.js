// To install from a git URL, npm runs itself in a temporary clone. With --global, that second
// npm inherits the flag, and swaps the half-filled package folder for a link to the clone.
// This puts the folder and its dependencies back, for the first npm to finish.
import {
  existsSync,
  mkdirSync,
  readFileSync,
  realpathSync,
  unlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { npmInstall } from './npm-install.js';

const { env } = process;
const home = join(
  env.npm_config_global_prefix ?? '',
  'lib/node_modules/cargo-ride',
);

const isTemporaryClone = '_PACOTE_NO_PREPARE_' in env;

if (
  isTemporaryClone &&
  existsSync(home) &&
  realpathSync(home) === realpathSync('.')
) {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  unlinkSync(home);
  mkdirSync(home);
  writeFileSync(join(home, 'package.json'), JSON.stringify({ dependencies }));
  npmInstall(home);
}
