// First, since ids need `crypto.getRandomValues`.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createServices } from '@/services/createServices';
import * as adapters from '@/services/platform';
import { listenForReminders } from '@/services/platform/wheelLinks';
import { App } from './App';
import { name } from './app.json';

// Android also runs this file for a reminder that comes in the background. That
// is no launch, so the services wait for a window to open.
let services;

listenForReminders();

AppRegistry.registerComponent(name, () => {
  services ??= createServices(adapters);
  void services.wheelRequests.checkLaunch();
  return () => <App services={services} />;
});

// Android starts this as the app leaves the foreground.
AppRegistry.registerHeadlessTask(
  'FinishBackup',
  () => async () => services?.backup.finish(),
);
