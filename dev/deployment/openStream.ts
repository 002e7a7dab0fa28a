import { get, type ClientRequest } from 'node:http';

import { createParser } from 'eventsource-parser';

import type { Instance } from './Instance';

/** Opens `/stream` and resolves at its first event. Destroying the request closes it. */
export function openStream(
  instance: Instance,
  token: string,
  onTopic: (topic: string) => void,
): Promise<ClientRequest> {
  return new Promise((resolve, reject) => {
    const parser = createParser({
      onEvent: ({ data }) => {
        resolve(request);
        onTopic((JSON.parse(data) as { topic: string }).topic);
      },
    });
    const request = get(
      `${instance.url}/stream`,
      { headers: { Authorization: `Bearer ${token}` } },
      (response) => {
        if (response.statusCode !== 200)
          reject(new Error(`GET /stream returned ${response.statusCode}`));
        response.setEncoding('utf8').on('data', parser.feed).on('error', reject);
      },
    ).on('error', reject);
  });
}
