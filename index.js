import { createDeviceServices } from './src/services/device/createDeviceServices';
import { registerApp } from './src/services/device/registerApp';

registerApp(createDeviceServices);
