import Config from 'react-native-config';

export const DIAGNOSTICS_URL: string | undefined = Config.DIAGNOSTICS_URL;
