import {AppRegistry} from 'react-native';

import {name} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native';
import {CrashBoundary} from './src/services/native/CrashBoundary';

const services = createNativeServices();

function PhoneApp() {
  return (
    <CrashBoundary>
      <App services={services} />
    </CrashBoundary>
  );
}

AppRegistry.registerComponent(name, () => PhoneApp);
