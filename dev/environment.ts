const REAL_SETTINGS =
  /^(DATABASE_URL|DATA_DIR|SMTP_URL|MAIL_FROM|PG[A-Z_]+|(APNS|FCM|WEB_PUSH|BACKUP)_\w+)$/;

/** This process's environment without the settings that lead to a real gym's data, mail or push. */
export function cleanEnvironment(settings: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => !REAL_SETTINGS.test(name));
  return { ...Object.fromEntries(inherited), ...settings };
}
