import { registerRootComponent } from 'expo';
import { AppRoot } from './src/AppRoot';
import { deviceServices } from './src/store/services/deviceServices';

registerRootComponent(() => <AppRoot services={deviceServices} />);
