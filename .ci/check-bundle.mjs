import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';

const NEVER_SHIPPED =
  /^(dev|test|bench)\/|node_modules\/(react-native-web|react-dom)\//;

const sourceMap = process.argv[2];
const {sections} = JSON.parse(readFileSync(sourceMap, 'utf8'));
const sources = sections
  .flatMap(({map}) => map.sources)
  .map(source => relative('.', source));

for (const expected of ['src/App.tsx', 'src/services/native/index.ts']) {
  assert.ok(sources.includes(expected), `${sourceMap} lacks ${expected}`);
}
const strays = sources.filter(source => NEVER_SHIPPED.test(source));
assert.ok(strays.length === 0, `${sourceMap} holds ${strays.join(', ')}`);

console.log(
  `${sourceMap}: ${sources.length} sources, none from dev/, test/, bench/ or react-native-web`,
);
