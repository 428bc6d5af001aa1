import { useState } from 'react';

import { ScreenBackground } from '@/components/ScreenBackground';
import type { Observer } from '@/domain/stations/station';
import { GlobeCanvas } from '@/features/globe/GlobeCanvas';
import { GlobeCard } from '@/features/globe/GlobeCard';
import { GlobeControls } from '@/features/globe/GlobeControls';
import { GlobeHeader } from '@/features/globe/GlobeHeader';
import { useGlobeInput } from '@/features/globe/useGlobeInput';
import { useGlobeScene } from '@/features/globe/useGlobeScene';
import { StationSheet } from '@/features/station-sheet/StationSheet';
import { useTimeline } from '@/features/timeline/useTimeline';

export function GlobeScreen() {
  const [sheetObserver, setSheetObserver] = useState<Observer | null>(null);
  const scene = useGlobeScene();
  const timeline = useTimeline();
  const input = useGlobeInput(timeline, sheetObserver, scene.camera);

  return (
    <ScreenBackground>
      <GlobeCanvas scene={scene} input={input} onPickObserver={setSheetObserver} />
      <GlobeHeader />
      <GlobeControls camera={scene.camera} />
      <GlobeCard input={input} timeline={timeline} onPickObserver={setSheetObserver} />
      {sheetObserver && (
        <StationSheet observer={sheetObserver} onClose={() => setSheetObserver(null)} />
      )}
    </ScreenBackground>
  );
}
