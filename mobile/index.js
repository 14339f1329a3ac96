import { registerRootComponent } from 'expo';
import { createDevice } from './src/device/index.js';
import { Root } from './src/Root.js';

const device = createDevice();

registerRootComponent(function Inro() {
  return <Root device={device} />;
});
