import { App } from '@prumo/frontend/app/App';
import { createDeviceServices } from '@prumo/frontend/services/device/deviceServices';
import type { Services } from '@prumo/frontend/services/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { browserStandIns } from './stand-ins/browserStandIns';
import { createLocalBilling } from './stand-ins/localBilling';
import { createLocalPush } from './stand-ins/localPush';

const services: Services = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_API_URL),
  billing: createLocalBilling(),
  push: createLocalPush(),
  ...(Platform.OS === 'web' && browserStandIns()),
};

registerRootComponent(() => createElement(App, { services }));
