import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { computeOval } from '@/domain/aurora/oval';
import { interpolateKp } from '@/domain/forecast/kp';

import { selectCoarseNowMs } from './clock';
import { selectKpBins } from './forecast';
import { selectEpochYear, selectPrimaryModel } from './settings';

/** The primary model's oval at present, shared by every observer. Null without a current Kp. */
export const selectCurrentOval = createSelector(
  [selectPrimaryModel, selectKpBins, selectCoarseNowMs, selectEpochYear],
  (model, bins, timeMs, epochYear) => {
    const kp = interpolateKp(bins, timeMs);
    return kp === null ? null : computeOval({ model, kp, timeMs, epochYear });
  },
  // The default memoizer retains a result for every primitive argument that it has seen.
  { memoize: lruMemoize },
);
