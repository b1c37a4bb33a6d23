import '@expo/metro-runtime';
import './textInputState';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewServices } from './services';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
