import { ScreenTitle } from '@/components/ScreenTitle';
import { type CelestialBody, getBodyName } from '@/domain/astronomy/celestialBody';
import { getBodyLink } from '@/domain/links';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

import { FactsCard } from './FactsCard';
import { ObjectActions } from './ObjectActions';
import { RiseSetCard } from './RiseSetCard';
import { listBodyFacts } from './facts';
import { ScenePicture } from './pictures/ScenePicture';
import { createBodyView } from './pictures/bodyView';

const BODY_TYPES: Record<CelestialBody, string> = {
  sun: 'Our star',
  moon: 'Earth’s moon',
  mercury: 'Rocky planet',
  venus: 'Rocky planet',
  mars: 'Rocky planet',
  jupiter: 'Gas giant planet',
  saturn: 'Gas giant planet',
  uranus: 'Ice giant planet',
  neptune: 'Ice giant planet',
};

export function BodyDetail({ body }: { body: CelestialBody }) {
  const nowMs = useAppSelector(selectNowMs);
  const units = useAppSelector(selectUnits);
  const name = getBodyName(body);
  return (
    <>
      <ScreenTitle overline={BODY_TYPES[body]} title={name} />
      <ScenePicture
        createView={(context) => createBodyView(context, body)}
        summary={`Picture of ${name}`}
        caption={body === 'sun' ? 'Never look straight at the Sun' : 'From Earth now'}
      />
      <RiseSetCard target={body} />
      <ObjectActions object={{ kind: 'body', body }} link={getBodyLink(body)} />
      <FactsCard
        title="Right now"
        facts={listBodyFacts(body, nowMs, units)}
        footnote="J2000 coordinates and distance from Earth’s centre."
      />
    </>
  );
}
