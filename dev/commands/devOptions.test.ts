import { parseDevOptions } from './devOptions';

test('binds every interface by default, so that a phone can connect', () => {
  expect(parseDevOptions([]).bindAddress).toBe('0.0.0.0');
});

test.each(['--localhost', '--host localhost', '-m localhost'])('binds loopback with %s', (args) => {
  expect(parseDevOptions(args.split(' ')).bindAddress).toBe('127.0.0.1');
});

test.each(['--kp-forecast kp.json', '--kp-forecast=kp.json'])(
  'takes %s and passes the other arguments to Expo',
  (option) => {
    expect(parseDevOptions(`--clear ${option} --max-workers 2`.split(' '))).toMatchObject({
      kpForecastPath: 'kp.json',
      expoArgs: ['--clear', '--max-workers', '2'],
    });
  },
);

test('refuses --kp-forecast without a path', () => {
  expect(() => parseDevOptions(['--kp-forecast'])).toThrow('needs a file path');
});

test('refuses a recording in live mode', () => {
  expect(() => parseDevOptions(['--live', '--kp-forecast', 'kp.json'])).toThrow('dev:live');
});
