export { appActivity } from './appActivity';
export { authenticator } from './authenticator';
export { backupStore } from './backupStore';
export { databaseHost } from './databaseHost';
export { diagnosticsHost } from './diagnosticsHost';
export { files } from './files';
export { haptics } from './haptics';
export { locale } from './locale';
export { network } from './network';
<<<<<<< Updated upstream
export { reminderHost } from './reminderHost';
=======
export { printer } from './printer';
>>>>>>> Stashed changes
export { secureStore } from './secureStore';
export { wheelLinks } from './wheelLinks';
