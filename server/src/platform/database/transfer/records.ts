/**
 * A database's content as a series of records. Values are in PostgreSQL's own text form, so every
 * type comes back exactly, on any version.
 */
export type BackupRecord =
  | { kind: 'start'; migrations: string[] }
  | { kind: 'rows'; table: string; columns: string[]; rows: (string | null)[][] }
  | { kind: 'sequence'; name: string; value: string }
  | { kind: 'end' };

/** Makes the text forms the same, whatever each server's settings are. */
export const PORTABLE_TEXT = `
  set local datestyle = 'ISO';
  set local intervalstyle = 'postgres';
  set local extra_float_digits = 3;
  set local statement_timeout = 0;
  set local idle_in_transaction_session_timeout = 0`;
