import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { exportBundles } from './exportBundles';

const bundles = exportBundles();
assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ['android', 'ios']);

for (const { platform, bundlePath } of bundles) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert.ok(sources.includes('/App.tsx'), `Expected "/App.tsx" in the ${platform} source map`);
  const devSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
