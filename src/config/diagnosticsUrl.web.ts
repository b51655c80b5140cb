export const DIAGNOSTICS_URL: string | undefined = import.meta.env
  .DIAGNOSTICS_URL;
