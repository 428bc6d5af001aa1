import { PROFILE_LATITUDES, type FluxProfile } from './fluxProfile';
import { hardyModel } from './hardy';
import type { FluxModel, FourierSeries } from './types';
import { zhangPaxtonModel } from './zhangPaxton';
import { MAX_KP } from '../../forecast/kp';
import { clamp, modulo } from '../../math';
import type { OvalModelId } from '../ovalModel';

export type FluxModelId = Exclude<OvalModelId, 'kpBoundary'>;

const FLUX_MODELS: Record<FluxModelId, FluxModel> = {
  satellite: hardyModel,
  zhangPaxton: zhangPaxtonModel,
};

/** MLT is rounded to one of this many meridians (3 minutes apart), which bounds the cache. */
const MERIDIAN_COUNT = 480;

/** A level's profile depends on neither time nor Kp, so it is computed once, on first use. */
const levelProfileCaches: Record<FluxModelId, Map<number, number[]>> = {
  satellite: new Map(),
  zhangPaxton: new Map(),
};

function evaluateFourierSeries({ constant, cos, sin }: FourierSeries, angleRad: number): number {
  let sum = constant;
  for (let index = 0; index < cos.length; index++) {
    const harmonicRad = (index + 1) * angleRad;
    sum += cos[index] * Math.cos(harmonicRad) + sin[index] * Math.sin(harmonicRad);
  }
  return sum;
}

function getLevelProfile(
  modelId: FluxModelId,
  levelIndex: number,
  meridianIndex: number,
): number[] {
  const cacheKey = levelIndex * MERIDIAN_COUNT + meridianIndex;
  let profile = levelProfileCaches[modelId].get(cacheKey);
  if (!profile) {
    const { levels, computeLevelProfile } = FLUX_MODELS[modelId];
    const angleRad = (2 * Math.PI * meridianIndex) / MERIDIAN_COUNT;
    const parameters = levels[levelIndex].parameters.map((series) =>
      evaluateFourierSeries(series, angleRad),
    );
    profile = computeLevelProfile(parameters, PROFILE_LATITUDES);
    levelProfileCaches[modelId].set(cacheKey, profile);
  }
  return profile;
}

/** Interpolates between the profiles, never the coefficients, of the two levels around `kp`. */
export function computeFluxProfile(
  modelId: FluxModelId,
  kp: number,
  mltHours: number,
): FluxProfile {
  const { levels, getUpperWeight, interpolateFlux } = FLUX_MODELS[modelId];
  let upperIndex = 1;
  while (upperIndex < levels.length - 1 && levels[upperIndex].kp < kp) upperIndex++;
  const weight = getUpperWeight(
    clamp(kp, 0, MAX_KP),
    levels[upperIndex - 1].kp,
    levels[upperIndex].kp,
  );
  const meridianIndex = modulo(Math.round((mltHours / 24) * MERIDIAN_COUNT), MERIDIAN_COUNT);
  const lower = getLevelProfile(modelId, upperIndex - 1, meridianIndex);
  const upper = getLevelProfile(modelId, upperIndex, meridianIndex);
  return interpolateFlux(lower, upper, weight);
}
