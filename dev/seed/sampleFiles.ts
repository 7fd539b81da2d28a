import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { PDF_MIME_TYPE } from '../../src/domain/media';
import type { LocalFile } from '../../src/services/device/files';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets/demo');

/** Reads the asset that the last segment of `src` names. The result is also a `Blob`, as Node's `FormData` needs. */
export function readSampleFile(src: string): LocalFile {
  const name = path.basename(src);
  const filePath = path.join(ASSET_DIRECTORY, name);
  const type = name.endsWith('.pdf') ? PDF_MIME_TYPE : 'image/png';
  return Object.assign(new File([readFileSync(filePath)], name, { type }), {
    uri: pathToFileURL(filePath).href,
  });
}
