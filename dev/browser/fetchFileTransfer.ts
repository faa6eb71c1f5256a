import type { FileTransferAdapter } from '../../src/adapters/fileTransfer';

/** Uses only the standard fetch API, so it serves Node too. */
export const fetchFileTransfer: FileTransferAdapter = {
  async upload({ url, headers, signal }, { fields, partName, content }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append(partName, new Blob([new Uint8Array(content)]), partName);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  },
  async download({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
  },
};
