// npm run dev:upstream -- normal|slow|failing
import { runCommand } from './runCommand';
import { DEV_PORTS, getLoopbackUrl } from '../ports';
import { upstreamModeSchema } from '../upstream/UpstreamState';
import { createUpstreamControl } from '../upstream/upstreamControl';

runCommand(async ([modeText]) => {
  const mode = upstreamModeSchema.safeParse(modeText).data;
  if (!mode)
    throw new Error(`Usage: npm run dev:upstream -- ${upstreamModeSchema.options.join('|')}`);

  await createUpstreamControl(getLoopbackUrl(DEV_PORTS.upstream)).setMode(mode);
  console.log(`The stand-ins for NOAA and CelesTrak are now ${mode}.`);
});
