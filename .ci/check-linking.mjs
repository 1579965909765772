import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];

const out = process.argv[2];
const readText = path => readFileSync(path, 'utf8');
const readJson = path => JSON.parse(readText(path));
const {project, dependencies: linked} = readJson(`${out}/config.json`);

function permissionsIn(androidModule) {
  const manifest = readText(`${androidModule}/src/main/AndroidManifest.xml`);
  return [
    ...manifest.matchAll(/<uses-permission[^>]*permission\.(\w+)[^>]*>/g),
  ].map(([tag, name]) => ({
    name,
    removed: tag.includes('tools:node="remove"'),
  }));
}

function checkAutolinking(library) {
  const {android, ios} = linked[library]?.platforms ?? {};
  assert.ok(android?.packageInstance, `${library} is not linked on Android`);
  assert.ok(ios?.podspecPath, `${library} is not linked on iOS`);
}

function checkCodegen(library) {
  const {codegenConfig} = readJson(`node_modules/${library}/package.json`);
  if (!codegenConfig || codegenConfig.includesGeneratedCode) {
    return;
  }
  const {name, type} = codegenConfig;
  const views = type === 'components' && `react/renderer/components/${name}`;
  for (const path of [
    `android/app/build/generated/source/codegen/jni/${views || `${name}.h`}`,
    `build/generated/ios/ReactCodegen/${views || name}`,
  ]) {
    assert.ok(existsSync(`${out}/codegen/${path}`), `Codegen made no ${path}`);
  }
}

function checkPermissions(androidModules) {
  const permissions = androidModules.flatMap(permissionsIn);
  const harmless = new Set([
    ...NETWORK_PERMISSIONS,
    ...permissions.filter(({removed}) => removed).map(({name}) => name),
  ]);
  for (const {name} of permissions) {
    assert.ok(harmless.has(name), `A manifest asks for ${name}`);
  }
}

assert.equal(project.android.applicationId, 'app.rallywheel');
assert.ok(project.ios.xcodeProject, 'There is no Xcode project');

const libraries = Object.keys(readJson('package.json').dependencies).filter(
  library => existsSync(`node_modules/${library}/android`),
);
libraries.forEach(checkAutolinking);
libraries.forEach(checkCodegen);
checkPermissions([
  'android/app',
  ...libraries.map(library => `node_modules/${library}/android`),
]);

console.log(
  `${libraries.length} native libraries link on both platforms, with no permission beyond the network`,
);
