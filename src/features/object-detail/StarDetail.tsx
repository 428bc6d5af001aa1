import { ScreenTitle } from '@/components/ScreenTitle';
import { getStarLink } from '@/domain/links';
import { convertToSkyTarget, type Star } from '@/domain/stars/star';
import { formatStarName } from '@/domain/stars/starNames';

import { FactsCard } from './FactsCard';
import { ObjectActions } from './ObjectActions';
import { RiseSetCard } from './RiseSetCard';
import { listStarFacts } from './facts';
import { ScenePicture } from './pictures/ScenePicture';
import { createStarView } from './pictures/starView';

export function StarDetail({ star }: { star: Star }) {
  const name = formatStarName(star);
  return (
    <>
      <ScreenTitle overline="Star" title={name} />
      <ScenePicture
        createView={(context) => createStarView(context, star)}
        summary={`Picture of ${name}`}
        caption="Enlarged among its neighbours"
      />
      <RiseSetCard target={convertToSkyTarget(star)} />
      <ObjectActions object={{ kind: 'star', star }} link={getStarLink(star)} />
      <FactsCard
        title="Facts"
        facts={listStarFacts(star)}
        footnote="J2000 coordinates. A lower magnitude is brighter."
      />
    </>
  );
}
