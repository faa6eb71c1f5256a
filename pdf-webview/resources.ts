import { decodeBase64 } from '../src/pdf/byteStrings';

/** Returns a file that the build inlined into the page, which cannot fetch anything. */
export function readResource(name: string): Uint8Array<ArrayBuffer> {
  const base64 = document.getElementById(name)?.textContent;
  if (!base64) throw new Error(`resource ${name} is not in the page`);
  return decodeBase64(base64);
}

export class InlineCMapFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
    return { cMapData: readResource(`${name}.bcmap`), isCompressed: true };
  }
}

/** Serves the standard fonts and the WebAssembly image decoders. */
export class InlineFileFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readResource(filename);
  }
}
