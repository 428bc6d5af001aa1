/** In order of precedence: see `getPrimaryModel`. */
export const OVAL_MODEL_IDS = ['kpBoundary', 'satellite', 'zhangPaxton'] as const;
export type OvalModelId = (typeof OVAL_MODEL_IDS)[number];

export const MIN_EPOCH_YEAR = 1900;

export function getEnabledModels(layers: Record<OvalModelId, boolean>): OvalModelId[] {
  return OVAL_MODEL_IDS.filter((model) => layers[model]);
}

/** The model that decides the visibility status. */
export function getPrimaryModel(layers: Record<OvalModelId, boolean>): OvalModelId {
  return getEnabledModels(layers).at(0) ?? 'kpBoundary';
}
