import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createDeviceServices } from './services/device/deviceServices';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
