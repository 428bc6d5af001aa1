import { startStubServer } from '@test/startStubServer';

import { sendRequest } from './sendRequest';

/** A response that sends `byteCount` bytes and then stays open. */
function createUnfinishedResponse(byteCount) {
  return new Response(
    new ReadableStream({ start: (controller) => controller.enqueue(new Uint8Array(byteCount)) }),
  );
}

afterEach(() => jest.useRealTimers());

test('returns a JSON body as text', async () => {
  const { url } = await startStubServer(() => Response.json({ name: 'Tromsø' }));
  expect((await sendRequest({ url })).data).toBe('{"name":"Tromsø"}');
});

test('rejects on an error status', async () => {
  const { url } = await startStubServer(() => new Response('Not Found', { status: 404 }));
  await expect(sendRequest({ url })).rejects.toMatchObject({ status: 404 });
});

test('times out when the body is not complete after 10 s', async () => {
  const { url } = await startStubServer(() => createUnfinishedResponse(1));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const handleError = jest.fn();
  const request = sendRequest({ url }).catch(handleError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ETIMEDOUT' }));
});

test('rejects a complete body of over 1 MiB', async () => {
  const { url } = await startStubServer(() => new Response('a'.repeat(2 ** 20 + 1)));
  await expect(sendRequest({ url })).rejects.toThrow('more than 1048576 bytes');
});

test('rejects a body of over 1 MiB before it ends', async () => {
  const { url } = await startStubServer(() => createUnfinishedResponse(2 ** 21));
  await expect(sendRequest({ url })).rejects.toThrow('more than 1048576 bytes');
});

test('rejects when the signal aborts during the request', async () => {
  const controller = new AbortController();
  const { url } = await startStubServer(() => {
    controller.abort();
    return createUnfinishedResponse(1);
  });
  await expect(sendRequest({ url }, controller.signal)).rejects.toMatchObject({
    code: 'ERR_CANCELED',
  });
});

test('sends nothing when the signal has already aborted', async () => {
  const { url, requests } = await startStubServer(() => new Response('body'));
  await expect(sendRequest({ url }, AbortSignal.abort())).rejects.toThrow();
  expect(requests).toEqual([]);
});
