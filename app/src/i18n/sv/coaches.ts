import type { coaches as english } from '../en/coaches';

export const coaches: typeof english = {
  search: 'Sök namn, gym eller koncept',
  groups: { invited: 'Inbjudna', active: 'Aktiva', deactivated: 'Inaktiverade' },
  status: { invited: 'Inbjuden', active: 'Aktiv', deactivated: 'Inaktiverad' },
  invite: 'Bjud in instruktör',
  sendInvite: 'Skicka inbjudan',
  inviteAnother: 'Bjud in en till',
  language: 'Språk',
  languages: { sv: 'Svenska', en: 'English' },
  chooseGym: 'Välj minst ett gym',
  conceptsHint:
    'Instruktören kan ta pass och får vikarieförfrågningar i de här koncepten på alla sina gym.',
  adminAt: 'Admin på {{gym}}',
  soleAdmin:
    'Gymmets enda admin. Utse en till, och låt hen logga in, innan du lämnar rollen eller gymmet',
  adminHint: 'Lägger schemat och hanterar instruktörer',
  deactivatedNote: '{{name}} kan inte logga in förrän kontot aktiveras igen.',
  otherGyms: {
    invited: '{{name}} är också inbjuden till {{gyms}}.',
    active:
      '{{name}} hör också till {{gyms}}. Kontot sköts av den som är admin på alla personens gym.',
    deactivated:
      '{{name}} hör också till {{gyms}}. Be den som är admin på alla personens gym att aktivera kontot, eller be de andra gymmen att först ta bort personen.',
  },
  instead: {
    newPassword: 'Personen kan välja ”Glömt lösenordet?” eller fråga den som sköter servern',
    twoStepOff: 'Personen kan använda en reservkod eller fråga den som sköter servern',
    deactivate: 'Slutar personen hos dig avmarkerar du ditt gym ovan',
  },
  trouble: {
    locked: {
      mark: 'Låst',
      text: 'Fem inloggningar misslyckades. Låset släpper av sig självt inom 15 minuter, eller direkt med ett nytt tillfälligt lösenord.',
    },
    inviteExpired: {
      mark: 'Inbjudan har gått ut',
      text: 'Skicka den igen, eller ta bort den om den inte behövs.',
    },
    passwordExpired: {
      mark: 'Lösenordet har gått ut',
      text: 'Personen valde aldrig ett eget lösenord och behöver ett nytt tillfälligt för att logga in igen.',
    },
  },
  rename: 'Rätta namnet',
  removeInvite: {
    action: 'Ta bort inbjudan',
    title: 'Ta bort inbjudan till {{name}}?',
    text: 'Det tillfälliga lösenordet slutar gälla, och namnet och e-postadressen raderas.',
    shared: 'Inbjudan från det andra gymmet gäller fortfarande.',
    done: 'Inbjudan är borttagen',
  },
  loseConcepts: {
    title: 'Ta bort {{concepts}} på alla gym?',
    text: 'Behörigheter gäller på alla instruktörens gym: {{gyms}}. {{name}} och övriga admins där får besked. Pass som personen redan har påverkas inte.',
    own: 'Behörigheter gäller på alla dina gym: {{gyms}}. Övriga admins där får besked. Pass som du redan har påverkas inte.',
  },
  handover: {
    mailed: {
      title: 'Mejlet är skickat',
      text: '{{name}} har fått ett tillfälligt lösenord och en länk till appen.',
    },
    no_mail: {
      title: 'Tillfälligt lösenord',
      text: 'Ditt gym skickar inte mejl från Inhopp, så ge lösenordet till {{name}} själv.',
    },
    mail_failed: {
      title: 'Mejlet gick inte iväg',
      text: 'Kontot är klart ändå. Ge det här tillfälliga lösenordet till {{name}} själv, eller skicka ett nytt senare.',
    },
    unchanged: {
      title: 'Har redan ett konto',
      text: '{{name}} hör nu till de gym du valde, med den roll du valde där, och behåller sitt namn och lösenord.',
    },
  },
  notSignedIn:
    '{{name}} har inte loggat in än. Saknas lösenordet väljer du Skicka igen under Instruktörer.',
  shownOnce: 'Det visas bara nu och gäller i {{days}} dagar.',
  copyMessage: 'Kopiera ett färdigt meddelande',
  signInMessage:
    'Logga in i Inhopp på {{address}}\nE-post: {{email}}\nTillfälligt lösenord: {{password}}',
  resend: {
    action: 'Skicka inbjudan igen',
    text: '{{name}} får ett nytt tillfälligt lösenord och det förra slutar gälla.',
    correct: 'Blev adressen fel? Rätta den här',
    detail: 'Eller rätta e-postadressen',
    shared:
      'Adressen är {{email}}. Ett annat gym har också bjudit in den, så om den är fel tar du bort din inbjudan och skickar en ny.',
    adminElsewhere: 'Inbjuden som admin på ett annat gym. Be en admin där att skicka den igen',
    confirm: 'Skicka igen',
  },
  newPassword: {
    action: 'Nytt tillfälligt lösenord',
    text: '{{name}} loggas ut överallt och det nuvarande lösenordet slutar gälla.',
    confirm: 'Byt ut lösenordet',
  },
  twoStepOff: {
    action: 'Stäng av tvåstegsverifiering',
    text: '{{name}} kan sedan logga in med bara lösenordet och får besked om det. Försäkra dig om att det är rätt person som frågar.',
    confirm: 'Stäng av',
    done: 'Tvåstegsverifieringen är avstängd för {{name}}',
  },
  deactivate: {
    action: 'Inaktivera',
    title: 'Inaktivera {{name}}?',
    text: '{{name}} loggas ut och kan inte längre logga in.',
    done: '{{name}} är inaktiverad',
  },
  reactivate: { action: 'Aktivera igen', done: '{{name}} kan logga in igen' },
  leaveGyms: 'Ta bort {{name}} från {{gyms}}?',
  sessionsFreed_zero: 'Inga kommande pass påverkas.',
  sessionsFreed_one: '1 kommande pass behöver en ny instruktör.',
  sessionsFreed_other: '{{count}} kommande pass behöver en ny instruktör.',
  stepDown: {
    title: 'Sluta vara admin på {{gyms}}?',
    text: 'Bara en annan admin kan ge dig rollen igen.',
    confirm: 'Lämna rollen',
  },
};
