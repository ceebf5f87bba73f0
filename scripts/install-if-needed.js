// Lets `npm start` and `npm test` work in a fresh clone, and after a pull that changed dependencies.
import { statSync } from 'node:fs';
import { npmInstall } from './npm-install.js';

const modifiedAt = path =>
  statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const hasDevTools = modifiedAt('node_modules/esbuild') > 0;
const isCurrent =
  modifiedAt('node_modules/.package-lock.json') >=
  modifiedAt('package-lock.json');

if (!hasDevTools || !isCurrent) npmInstall('.');
