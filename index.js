import { AppRegistry, Platform } from 'react-native';
import App from './App';
import appConfig from './app.json';
import { clock } from './src/services/clock';
import { createId } from './src/services/createId';
import { deviceLocale } from './src/services/deviceLocale';
import { fileSystem } from './src/services/fileSystem';
import { haptics } from './src/services/haptics';
import { createKeyValueStore } from './src/services/keyValueStore';
import { layoutDirection } from './src/services/layoutDirection';
import { createLinking } from './src/services/linking';
import { createNfc } from './src/services/nfc';
import { splashScreen } from './src/services/splashScreen';
import { systemAppearance } from './src/services/systemAppearance';
import TimePicker from './src/services/TimePicker';

const { name: appName, linkHost } = appConfig;

const services = {
  platform: Platform.OS,
  clock,
  createId,
  deviceLocale,
  fileSystem,
  haptics,
  keyValueStore: createKeyValueStore(),
  layoutDirection,
  linking: createLinking({ linkHost }),
  nfc: createNfc({ linkHost }),
  splashScreen,
  systemAppearance,
  TimePicker,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
