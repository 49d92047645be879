import { stageKey } from '@aptcal/core';

function stageName(t, stage, complex) {
  const key = stageKey({ stage, isApplication: true }, complex);
  const isPlainWindow = key === 'application' && stage === 'priority1';
  return t(`schedule.stage.${isPlainWindow ? key : stage}`);
}

/** "Special · Newlywed", or the stage's name. */
export function supplyLabel(t, { stage, category }, complex) {
  const name = stageName(t, stage, complex);
  return category ? `${name} · ${t(`schedule.supplyType.${category}`)}` : name;
}

/** "신혼 특공", where room is short. */
export const shortSupplyLabel = (t, { stage, category }, complex) =>
  category ? t(`profile.special.${category}`) : stageName(t, stage, complex);
