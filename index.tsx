import { registerRootComponent } from 'expo';
import { I18nManager } from 'react-native';

import { App } from '@/app/App';
import { createDeviceAdapters, readAppConfig } from '@/services/adapters/deviceAdapters';

// This takes effect from the second launch. The expo-localization plugin covers the first.
I18nManager.forceRTL(true);

const adapters = createDeviceAdapters(readAppConfig());

registerRootComponent(() => <App adapters={adapters} />);
