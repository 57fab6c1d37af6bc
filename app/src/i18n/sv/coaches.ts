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
  conceptsHint: 'Instruktören kan ta pass och får vikarieförfrågningar i de här koncepten.',
  adminHint: 'Lägger schemat och hanterar instruktörer',
  deactivatedNote: '{{name}} kan inte logga in förrän kontot aktiveras igen.',
  otherGyms:
    '{{name}} hör också till {{gyms}}. Bara den som är admin på alla personens gym kan ändra roll, lösenord eller konto.',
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
      text: '{{name}} hör nu till de gym du valde och behåller sitt lösenord och sin roll.',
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
    title: 'Sluta vara admin?',
    text: 'Bara en annan admin kan ge dig rollen igen.',
    confirm: 'Lämna rollen',
  },
};
