export const serverStatus = {
  allWell: 'Everything is in order',
  toFix_one: '1 thing to fix',
  toFix_other: '{{count}} things to fix',
  whoFixes: 'Show this to whoever runs your server.',
  version: 'Inhopp {{version}}',
  states: {
    on: 'On',
    off: 'Off',
    failing: 'Failing',
    external: 'Not checked',
    fine: 'Enough',
    low: 'Low',
    full: 'Full',
  },
  https: {
    title: 'HTTPS',
    advice: {
      off: 'Passwords cross the network unencrypted. Put a proxy with HTTPS, such as Caddy, in front of the server.',
      local:
        'Invitations link to this address, which works only on the server itself. Put a proxy with HTTPS, such as Caddy, in front of it, and sign in there.',
    },
  },
  mail: {
    title: 'Email',
    detail: 'Invitations, codes and notifications',
    test: 'Send a test',
    advice: {
      off: 'Admins have to pass on passwords themselves. Set SMTP_URL and MAIL_FROM on the server.',
      failing: 'The last email could not be sent. Send a test to see why.',
    },
    outcomes: {
      sent: 'Sent to {{email}}. If it does not arrive, look in the spam folder.',
      unreachable: 'The mail server did not answer. Check its name and port in SMTP_URL.',
      no_tls:
        'The mail server offers no encryption that can be trusted. Check its certificate, and the port in SMTP_URL.',
      wrong_login:
        'The mail server refused the login. Check the user name and password in SMTP_URL.',
      refused:
        'The mail server refused the email to {{email}}. Check that it allows the sender in MAIL_FROM.',
    },
  },
  push: {
    title: 'Push',
    detail: 'Reaches coaches when Inhopp is closed',
    web: 'Web app',
    ios: 'iPhone app',
    android: 'Android app',
    on: '{{platform}}: on',
    off: '{{platform}}: off',
    needsHttps: 'The web app needs only HTTPS.',
    webOff: 'WEB_PUSH_HOSTS has turned it off for the web app.',
    needsKeys: 'Phone apps that you build yourselves need your APNs and FCM keys.',
  },
  backup: {
    title: 'Backup',
    latest: 'Latest: {{when}} · {{size}}',
    none: 'None yet',
    external: 'Your data is in PostgreSQL',
    advice: {
      on: 'Made every night, and the server keeps {{keep}}. Store a copy on another machine too.',
      off: 'Nothing is backed up automatically. Remove the setting BACKUP_KEEP to turn it on.',
      no_room: 'There was too little disk space. Free some, and Inhopp tries again within an hour.',
      failing:
        'Check that the server can write to BACKUP_DIR. Its log has the reason, and it tries again within an hour.',
      external:
        'Inhopp cannot see its backups or its disk. Use your provider’s backups, or run “inhopp backup” every night.',
    },
  },
  disk: {
    title: 'Disk space',
    free: '{{free}} free of {{total}}',
    advice: {
      low: 'Free some space or enlarge the disk. Backups stop first, and then all changes.',
      full: 'Nothing can be saved. Free some space, and Inhopp carries on by itself.',
    },
  },
};
