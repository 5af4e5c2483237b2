import assert from 'node:assert';
import { GOOGLE_MAPS_URLS } from '../../src/config.js';
import { describeGoogleMapsContract } from './google-maps.contract.js';

const apiKey = process.env.GOOGLE_MAPS_API_KEY;
assert(apiKey, 'GOOGLE_MAPS_API_KEY must be set');

describeGoogleMapsContract({ apiKey, ...GOOGLE_MAPS_URLS });
