// First, since ids need `crypto.getRandomValues`.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createServices } from '@/services/createServices';
import * as adapters from '@/services/platform';
import { App } from './App';
import { name } from './app.json';

const services = createServices(adapters);

AppRegistry.registerComponent(name, () => () => <App services={services} />);

// Android starts this as the app leaves the foreground.
AppRegistry.registerHeadlessTask('FinishBackup', () => services.backup.finish);
