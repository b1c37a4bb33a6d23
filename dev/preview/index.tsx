import '@expo/metro-runtime';
import './backHandler';
import './textInputState';

import { App } from '@/App';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './services';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
