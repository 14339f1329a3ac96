import { registerRootComponent } from 'expo';
import { screenCalls } from './src/calls/screenCalls.js';
import { createDevice } from './src/device/index.js';
import { Root } from './src/Root.js';

const device = createDevice();
screenCalls(device);

registerRootComponent(function Inro() {
  return <Root device={device} />;
});
