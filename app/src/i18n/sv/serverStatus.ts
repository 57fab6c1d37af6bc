import type { serverStatus as english } from '../en/serverStatus';

export const serverStatus: typeof english = {
  allWell: 'Allt är som det ska',
  toFix_one: '1 sak att åtgärda',
  toFix_other: '{{count}} saker att åtgärda',
  whoFixes: 'Visa det här för den som sköter er server.',
  version: 'Inhopp {{version}}',
  states: {
    on: 'På',
    off: 'Av',
    failing: 'Fel',
    external: 'Okänt',
    fine: 'Räcker',
    low: 'Lite kvar',
    full: 'Fullt',
  },
  https: {
    title: 'HTTPS',
    advice: {
      off: 'Lösenord skickas okrypterade över nätet. Sätt en proxy med HTTPS, till exempel Caddy, framför servern.',
      local:
        'Inbjudningar länkar till den här adressen, som bara fungerar på själva servern. Sätt en proxy med HTTPS, till exempel Caddy, framför den och logga in där.',
    },
  },
  mail: {
    title: 'E-post',
    detail: 'Inbjudningar, koder och notiser',
    test: 'Skicka ett test',
    advice: {
      off: 'Admins får lämna över lösenord själva. Ange SMTP_URL och MAIL_FROM på servern.',
      failing: 'Det senaste mejlet gick inte att skicka. Skicka ett test för att se varför.',
    },
    outcomes: {
      sent: 'Skickat till {{email}}. Titta i skräpposten om det inte kommer fram.',
      unreachable: 'Mejlservern svarade inte. Kontrollera namn och port i SMTP_URL.',
      no_tls:
        'Mejlservern har ingen kryptering som går att lita på. Kontrollera dess certifikat och porten i SMTP_URL.',
      wrong_login:
        'Mejlservern nekade inloggningen. Kontrollera användarnamn och lösenord i SMTP_URL.',
      refused:
        'Mejlservern nekade mejlet till {{email}}. Kontrollera att den tillåter avsändaren i MAIL_FROM.',
    },
  },
  push: {
    title: 'Pushnotiser',
    detail: 'Når instruktörer när Inhopp är stängt',
    web: 'Webbapp',
    ios: 'iPhone-app',
    android: 'Android-app',
    on: '{{platform}}: på',
    off: '{{platform}}: av',
    needsHttps: 'Webbappen behöver bara HTTPS.',
    webOff: 'WEB_PUSH_HOSTS har stängt av dem för webbappen.',
    needsKeys: 'Mobilappar som ni bygger själva behöver era nycklar för APNs och FCM.',
  },
  backup: {
    title: 'Säkerhetskopia',
    latest: 'Senaste: {{when}} · {{size}}',
    none: 'Ingen än',
    external: 'Era data ligger i PostgreSQL',
    advice: {
      on: 'Görs varje natt, och servern sparar {{keep}}. Förvara också en kopia på en annan dator.',
      off: 'Inget kopieras automatiskt. Ta bort inställningen BACKUP_KEEP för att slå på det.',
      no_room:
        'Det fanns för lite diskutrymme. Frigör utrymme, så försöker Inhopp igen inom en timme.',
      failing:
        'Kontrollera att servern kan skriva till BACKUP_DIR. Orsaken står i loggen, och den försöker igen inom en timme.',
      external:
        'Inhopp ser varken databasens kopior eller dess disk. Använd leverantörens kopior eller kör ”inhopp backup” varje natt.',
    },
  },
  disk: {
    title: 'Diskutrymme',
    free: '{{free}} ledigt av {{total}}',
    advice: {
      low: 'Frigör utrymme eller utöka disken. Först uteblir kopiorna, och sedan går inget att ändra.',
      full: 'Inget går att spara. Frigör utrymme, så fortsätter Inhopp av sig självt.',
    },
  },
};
