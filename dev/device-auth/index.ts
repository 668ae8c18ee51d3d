export { browserDeviceAuth } from './browserDeviceAuth';
export { DeviceAuthControls } from './DeviceAuthControls';
export { DeviceAuthPrompt } from './DeviceAuthPrompt';
