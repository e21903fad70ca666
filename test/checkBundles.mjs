// Checks the phone bundles that `expo export --source-maps` wrote, and prints their sizes.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const dist = process.argv[2] ?? 'dist';
const readJson = (name) => JSON.parse(readFileSync(path.join(dist, name), 'utf8'));
const sizeOf = (name) => statSync(path.join(dist, name)).size;
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

// A source map names each module by its path from the project's root.
const topFolderOf = (source) => source.split(/[\\/]/).find(Boolean);

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const under = (...folders) => sources.filter((source) => folders.includes(topFolderOf(source)));

  if (under('src').length === 0) fail(`${platform}: the source map names no module from src/`);
  for (const stray of under('dev', 'test', 'bench')) fail(`${platform}: the bundle holds ${stray}`);

  const assetFiles = [...new Set(assets.map((asset) => asset.path))];
  const assetBytes = assetFiles.reduce((sum, name) => sum + sizeOf(name), 0);
  console.log(
    `${platform}: ${megabytes(sizeOf(bundle))} of bytecode + ${megabytes(assetBytes)} of assets` +
      ` = ${megabytes(sizeOf(bundle) + assetBytes)}`,
  );
}
