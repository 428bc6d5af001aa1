import { FakePushGateway } from './FakePushGateway';

const TOKEN = { platform: 'android', value: 'token' };

async function createRegisteredGateway(threshold = 1) {
  const gateway = new FakePushGateway();
  await gateway.register('device', TOKEN, threshold, []);
  return gateway;
}

afterEach(() => jest.useRealTimers());

test('sends one push for a bin, and none for a repeat', async () => {
  const gateway = await createRegisteredGateway();
  gateway.injectPredictedKp(5.33);
  gateway.injectPredictedKp(5.33);
  expect(gateway.sentPushes).toMatchObject([{ deviceId: 'device', level: 1 }]);
});

test('sends another push when the level of a bin rises', async () => {
  const gateway = await createRegisteredGateway();
  gateway.injectPredictedKp(5.33);
  gateway.injectPredictedKp(7);
  expect(gateway.sentPushes.map((push) => push.level)).toEqual([1, 3]);
});

test('sends no push below the threshold', async () => {
  const gateway = await createRegisteredGateway(2);
  gateway.injectPredictedKp(5.33);
  expect(gateway.sentPushes).toEqual([]);
});

test('sends no push to a device that unregistered', async () => {
  const gateway = await createRegisteredGateway();
  await gateway.unregister('device');
  gateway.injectPredictedKp(5.33);
  expect(gateway.sentPushes).toEqual([]);
});

test('times out after 10 s when slow', async () => {
  jest.useFakeTimers();
  const gateway = new FakePushGateway();
  gateway.mode = 'slow';
  const handleError = jest.fn();
  gateway.register('device', TOKEN, 1, []).catch(handleError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unreachable' }));
});
