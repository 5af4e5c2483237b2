import type { TFunction } from 'i18next';
import type { Instruction } from '../domain/guidance/instructions';
import type { Formatter } from './createFormatter';

const MAX_NOW_DISTANCE_M = 5;

export function formatInstruction(
  { action, distanceM }: Instruction,
  t: TFunction,
  formatter: Formatter,
): string {
  const distance = formatter.formatRoundedDistance(distanceM);
  const timing = t(
    distanceM < MAX_NOW_DISTANCE_M ? 'timing.now' : 'timing.ahead',
    { distance },
  );
  return t(`instructions.${action}`, { distance, timing });
}
