import { isCorrection } from '../../domain/guidance/instructions';
import type { Walk } from '../../store/guidance/guidanceSelectors';
import type { ColorName } from '../../theme/colors';

export type WalkColors = Record<
  | 'text'
  | 'secondaryText'
  | 'card'
  | 'cardFooter'
  | 'marker'
  | 'markerIcon'
  | 'markerBorder',
  ColorName
>;

const ON_ROUTE: WalkColors = {
  text: 'text',
  secondaryText: 'textSecondary',
  card: 'buttonBackground',
  cardFooter: 'buttonShade',
  marker: 'buttonBackground',
  markerIcon: 'onAccent',
  markerBorder: 'background',
};

const CORRECTION: WalkColors = {
  ...ON_ROUTE,
  card: 'detourBackground',
  cardFooter: 'detourShade',
  marker: 'detourBackground',
};

const LAST_STRETCH: WalkColors = {
  text: 'onAccent',
  secondaryText: 'onAccent',
  card: 'onAccentControl',
  cardFooter: 'onAccentControl',
  marker: 'onAccent',
  markerIcon: 'buttonBackground',
  markerBorder: 'onAccent',
};

export function getWalkColors({
  instruction,
  isLastStretch,
}: Walk): WalkColors {
  if (isLastStretch) {
    return LAST_STRETCH;
  }
  return isCorrection(instruction) ? CORRECTION : ON_ROUTE;
}
