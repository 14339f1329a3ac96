import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

/** `files` maps paths to contents. `options` are zip.js's, such as `password` and `zipCrypto`. */
export async function zipArchive(files, options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [path, content] of Object.entries(files)) {
    await writer.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(await content))));
  }
  return Buffer.from(await writer.close());
}
