import { createEventStream } from './eventStream';

async function readChunks(chunks: string[], status = 200) {
  const body = ReadableStream.from(chunks.map((chunk) => new TextEncoder().encode(chunk)));
  const callbacks = { onEvent: jest.fn(), onKeepAlive: jest.fn() };
  const stream = createEventStream(async () => ({ status, body }));
  const result = await stream.read({
    url: '/stream',
    token: 'token',
    signal: new AbortController().signal,
    ...callbacks,
  });
  return { result, ...callbacks };
}

test('joins an event that arrives in several chunks', async () => {
  const { onEvent } = await readChunks(['data: {"top', 'ic":"links"}\n', '\n']);

  expect(onEvent.mock.calls).toEqual([[{ data: '{"topic":"links"}' }]]);
});

test('reports a comment as a keep-alive', async () => {
  const { onKeepAlive } = await readChunks([': keep-alive\n\n']);

  expect(onKeepAlive).toHaveBeenCalledTimes(1);
});

test('resolves to the status of a refusal', async () => {
  const { result } = await readChunks(['{"code":"unauthorized"}'], 401);

  expect(result).toBe(401);
});
