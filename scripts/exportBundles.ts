import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runNodeCli';

const OUTPUT_DIRECTORY = 'build/production';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

/** Exports the production entry as Hermes bytecode, with a source map beside each bundle. */
export function exportBundles(): { platform: string; bundlePath: string }[] {
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  const metadataText = readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataText) as ExportMetadata;
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    bundlePath: path.join(OUTPUT_DIRECTORY, bundle),
  }));
}
