// Inspects what .ci/check-phones made for one platform.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const [platform, outDir] = process.argv.slice(2);

const output = name => path.join(outDir, platform, name);
const readJson = file => JSON.parse(readFileSync(file, 'utf8'));
const assertNone = (found, fault) =>
  assert(found.length === 0, `${fault} on ${platform}:\n${found.join('\n')}`);

const notForPhones = [
  /\/apps\/mobile\/(web\/|src\/.*(\.web\.|\.test\.|testing\/))/,
  /\/node_modules\/(react-native-web|react-dom|maplibre-gl|ws)\//,
];

const { sources } = readJson(output('bundle.js.map'));
const linked = Object.values(
  readJson(path.join(outDir, 'autolinking.json')).dependencies,
)
  .filter(({ platforms }) => platforms[platform])
  .map(({ root }) => root);

function findUnlinked() {
  const packageRoot = /.*\/node_modules\/(@[^/]+\/)?[^/]+/;
  const roots = sources.flatMap(source => source.match(packageRoot)?.[0] ?? []);
  return [...new Set(roots)]
    .filter(root => readdirSync(root).some(file => file.endsWith('.podspec')))
    .filter(root => !root.endsWith('/node_modules/react-native'))
    .filter(root => !linked.includes(root));
}

function findUngenerated() {
  const generated = readdirSync(output('codegen'), { recursive: true });
  return linked.filter(root => {
    const { codegenConfig } = readJson(path.join(root, 'package.json'));
    if (!codegenConfig || codegenConfig.includesGeneratedCode) return false;
    return !generated.some(file => file.includes(codegenConfig.name));
  });
}

assertNone(findUnlinked(), 'Native libraries are bundled but not autolinked');
assertNone(findUngenerated(), 'Codegen left libraries out');
assertNone(
  sources.filter(source => notForPhones.some(kind => kind.test(source))),
  'Code for browsers, Node or tests is bundled',
);
assert(
  readFileSync(output('bundle.js'), 'utf8').includes(process.env.SERVER_URL),
  `SERVER_URL did not reach the ${platform} bundle`,
);

const megabytes = (statSync(output('bundle.js.hbc')).size / 1e6).toFixed(1);
console.log(
  `${platform}: ${linked.length} native libraries, ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
);
