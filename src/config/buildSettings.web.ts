export const DIAGNOSTICS_URL: string | undefined = import.meta.env
  .DIAGNOSTICS_URL;
export const PRIVACY_POLICY_URL: string | undefined = import.meta.env
  .PRIVACY_POLICY_URL;
