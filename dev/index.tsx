import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Root } from '@/root';

import { loadRequestedSample } from './samples/load-sample';
import { createBrowserServices } from './stand-ins/browser-services';

// Detaches inactive tabs, as on a phone. In a browser this is off by default.
enableScreens();

const services = createBrowserServices();

void loadRequestedSample(services).finally(() => {
  registerRootComponent(() => <Root services={services} />);
});
