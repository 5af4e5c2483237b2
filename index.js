import { createDeviceServices } from './src/services/device/createDeviceServices';
import { registerApp } from './src/registerApp';

registerApp(createDeviceServices);
