import { screenCalls } from '@inro/mobile/src/calls/screenCalls.js';
import { Root } from '@inro/mobile/src/Root.js';
import { registerRootComponent } from 'expo';
import { createStandInDevice } from './device/index.js';
import { Workbench } from './panel/Workbench.js';

const WIDE_WINDOW = 900;

if (window.parent === window && window.innerWidth >= WIDE_WINDOW) {
  registerRootComponent(Workbench);
} else {
  const device = createStandInDevice();
  screenCalls(device);
  registerRootComponent(function Preview() {
    return <Root device={device} />;
  });
}
