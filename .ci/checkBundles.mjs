// Usage: node .ci/checkBundles.mjs <output directory of `expo export --source-maps`>
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const BYTECODE_LIMIT_BYTES = 5_500_000;

const outputDirectory = process.argv[2];
const readJson = (fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const bundleName = fileMetadata[platform].bundle;

  test(`the ${platform} bundle has no module from dev/`, () => {
    const { sources } = readJson(`${bundleName}.map`);
    assert.ok(sources.includes('/index.tsx'), 'Expected source map paths relative to the project root');
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/dev/')),
      [],
    );
  });

  const skip = !bundleName.endsWith('.hbc') && 'exported with --no-bytecode';
  test(`the ${platform} bytecode is under ${BYTECODE_LIMIT_BYTES} bytes`, { skip }, (context) => {
    const { size } = statSync(path.join(outputDirectory, bundleName));
    context.diagnostic(`${platform} bytecode: ${size} bytes`);
    assert.ok(size < BYTECODE_LIMIT_BYTES, `${bundleName} has ${size} bytes`);
  });
}
