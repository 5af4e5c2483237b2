import type { Operator } from '../config.js';
import type { Language } from '../schemas/common.schemas.js';

export interface LegalSection {
  heading: string;
  paragraphs: string[];
  links?: { label: string; url: string }[];
}

export interface LegalText {
  /** The ISO date of the latest change. */
  updatedOn: string;
  translations: Record<
    Language,
    (operator: Operator) => { summary: string; sections: LegalSection[] }
  >;
}

export const GOOGLE_PRIVACY_URL = 'https://policies.google.com/privacy';
export const GOOGLE_MAPS_TERMS_URL = 'https://maps.google.com/help/terms_maps/';
