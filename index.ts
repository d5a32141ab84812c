import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/services/native/create-native-services';

import { version } from './package.json';

const services = createNativeServices(version);

registerRootComponent(() => createElement(App, { services }));
