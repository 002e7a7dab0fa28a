import { IDLE_TIMEOUT_MS, openLiveConnection } from './liveConnection';

function openConnection(read: jest.Mock) {
  return openLiveConnection({
    eventStream: { read },
    url: '/stream',
    token: 'token',
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
  });
}

/** Returns the seconds between the first attempts, each of which ends as `read` says. */
async function measureRetryDelays(read: jest.Mock, delayCount: number) {
  const attemptTimes: number[] = [];
  openConnection(
    jest.fn((request) => {
      attemptTimes.push(Date.now());
      return read(request);
    }),
  );
  await jest.advanceTimersByTimeAsync(120_000);
  return attemptTimes
    .slice(1, delayCount + 1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
}

function createPendingRead() {
  return jest.fn().mockReturnValue(new Promise(() => {}));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.mocked(Math.random).mockRestore());

test('doubles the delay between failed attempts, up to 30 seconds', async () => {
  const read = jest.fn().mockRejectedValue(new Error('connection refused'));

  expect(await measureRetryDelays(read, 7)).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('resets the delay once a connection has delivered an event', async () => {
  const read = jest
    .fn()
    .mockResolvedValue(503)
    .mockResolvedValueOnce(503)
    .mockResolvedValueOnce(503)
    .mockImplementationOnce(async ({ onEvent }) => onEvent({ data: '{}' }));

  expect(await measureRetryDelays(read, 4)).toEqual([1, 2, 1, 2]);
});

test('aborts a connection after the idle timeout', async () => {
  const read = createPendingRead();
  openConnection(read);

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(read.mock.lastCall[0].signal.aborted).toBe(true);
});

test('aborts a failed connection before it opens the next', async () => {
  const read = createPendingRead().mockRejectedValueOnce(new SyntaxError('invalid JSON'));
  openConnection(read);

  await jest.advanceTimersByTimeAsync(1000);

  expect(read.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([true, false]);
});

test('keeps a connection that sends keep-alive comments', async () => {
  const read = createPendingRead();
  openConnection(read);
  const [{ signal, onKeepAlive }] = read.mock.lastCall;

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  onKeepAlive();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});

test('does not reconnect after it is closed', async () => {
  const read = jest.fn().mockResolvedValue(503);
  const closeConnection = openConnection(read);

  closeConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(read).toHaveBeenCalledTimes(1);
});
