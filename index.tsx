import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device';

void preventAutoHideAsync();

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
