import type { Fix, LatLon } from '../../../shared/types/geo';
import { applyOffset, computeOffset } from './localPlane';

const MIN_ACCURACY_M = 1;

export type AveragedPosition = LatLon & Pick<Fix, 'accuracyM' | 'altitudeM'>;

/**
 * Weights each fix by the inverse square of its accuracy. Consecutive fixes share most of their error,
 * so the result claims the accuracy and altitude of the best fix, and no better.
 */
export function averageFixes(fixes: Fix[]): AveragedPosition | null {
  const [bestFix] = [...fixes].sort((a, b) => a.accuracyM - b.accuracyM);
  if (!bestFix) {
    return null;
  }
  const sum = { eastM: 0, northM: 0, weight: 0 };
  for (const fix of fixes) {
    const weight = Math.max(MIN_ACCURACY_M, fix.accuracyM) ** -2;
    const { eastM, northM } = computeOffset(bestFix, fix);
    sum.eastM += eastM * weight;
    sum.northM += northM * weight;
    sum.weight += weight;
  }
  const position = applyOffset(bestFix, {
    eastM: sum.eastM / sum.weight,
    northM: sum.northM / sum.weight,
  });
  return { ...position, accuracyM: bestFix.accuracyM, altitudeM: bestFix.altitudeM };
}
