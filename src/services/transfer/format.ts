/** The version of the JSON format. It is not the database's. */
export const SCHEMA_VERSION = 1;

/** Ten years of the longest notes come to about 170 MB. */
export const IMPORT_LIMIT_MB = 250;
