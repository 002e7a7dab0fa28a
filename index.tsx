import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set at build time, such as https://api.example.com');
}
const productionServices = createDeviceServices(apiUrl.replace(/\/$/, ''));

registerRootComponent(() => <App services={productionServices} />);
