import Config from 'react-native-config';

export const DIAGNOSTICS_URL: string | undefined = Config.DIAGNOSTICS_URL;
export const PRIVACY_POLICY_URL: string | undefined = Config.PRIVACY_POLICY_URL;
