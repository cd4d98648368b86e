import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { type Agent, type IncomingMessage, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Client } from './client';
import { somePhoto } from './photos';

/** Every file in a server's store, sorted. */
export async function storedFiles(dataDir: string) {
  const entries = await readdir(join(dataDir, 'uploads'), { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? [entry.name] : [])).sort();
}

/** What a store with only these photos holds, sorted. */
export function filesOf(fileUrls: string[]) {
  const ids = fileUrls.map((fileUrl) => fileUrl.replace('/files/', ''));
  return ids.flatMap((id) => [`${id}.full.jpg`, `${id}.thumbnail.jpg`]).sort();
}

/** An upload that the server has begun to handle, stalled with its last bytes unsent. */
export async function stalledUpload({ url, token }: Client, agent?: Agent) {
  const form = new FormData();
  form.append('file', new Blob([await somePhoto()]), 'photo.jpg');
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = {
    ...Object.fromEntries(encoded.headers),
    authorization: `Bearer ${token}`,
    'content-length': body.length,
    expect: '100-continue',
  };
  const upload = request(`${url}/photos`, { method: 'POST', headers, agent });
  await once(upload, 'continue');
  await new Promise((sent) => upload.write(body.subarray(0, -100), sent));
  return {
    async finish() {
      const [answer]: IncomingMessage[] = await once(upload.end(body.subarray(-100)), 'response');
      return (await json(answer)) as { fileUrl: string };
    },
    cutOff: () => once(upload.destroy(), 'error'),
  };
}
