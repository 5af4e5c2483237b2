import { fakes } from '../support/test-app.js';
import { describeGoogleMapsContract } from './google-maps.contract.js';

describeGoogleMapsContract(fakes.config.googleMaps);
