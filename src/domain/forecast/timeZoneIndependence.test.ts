import { execFileSync } from 'node:child_process';

// Jest cannot change the time zone of a running test, so the parser runs in a child process.
test('a Kp time tag is read as UTC on a device in America/Anchorage', () => {
  const script = `
    const { parseKpForecast } = require('./parseKpForecast');
    const [bin] = parseKpForecast('[{"time_tag":"2027-01-10T18:00:00","kp":2,"observed":"observed"}]', 0);
    console.log(JSON.stringify([new Date(bin.startUtc), new Date(bin.startUtc).getHours()]));`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: 'America/Anchorage' },
  });

  const [startUtc, localHour] = JSON.parse(output.toString());
  expect({ startUtc, localHour }).toEqual({ startUtc: '2027-01-10T18:00:00.000Z', localHour: 9 });
});
