export { appActivity } from './appActivity';
export { authenticator } from './authenticator';
export { databaseHost } from './databaseHost';
export { files } from './files';
export { haptics } from './haptics';
export { secureStore } from './secureStore';
