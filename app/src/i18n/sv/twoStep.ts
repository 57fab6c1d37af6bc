import type { twoStep as english } from '../en/twoStep';

export const twoStep: typeof english = {
  off: {
    title: 'Skydda ditt konto',
    text: 'Logga in med ditt lösenord och en kod från en autentiseringsapp, så kommer ingen in med bara lösenordet.',
    why: 'Så att vi vet att det är du',
  },
  setup: {
    add: 'Lägg till Inhopp i din autentiseringsapp',
    addHow:
      'Öppna appen på den här enheten, skanna QR-koden med en annan enhet eller ange nyckeln själv.',
    open: 'Öppna i appen',
    noApp: 'Ingen autentiseringsapp hittades. Installera en eller använd nyckeln',
    qrCode: 'QR-kod till din autentiseringsapp',
    key: 'Nyckel',
    link: 'Länk',
    confirm: 'Ange koden som appen visar',
    turnOn: 'Slå på',
    restart: 'Börja om',
  },
  codes: {
    title: 'Spara dina reservkoder',
    text: 'Om du blir av med mobilen kan du logga in en gång med varje kod.',
    shownOnce: 'De visas inte igen.',
    saved: 'Jag har sparat dem',
    leaveQuestion: 'Har du sparat dina koder?',
    notYet: 'Inte än',
    fileName: 'inhopp-reservkoder.txt',
    fileHeading: 'Reservkoder till Inhopp. Varje kod kan användas en gång.',
  },
  on: {
    title: 'Tvåstegsverifiering är på',
    text: 'Du loggar in med ditt lösenord och en kod från din autentiseringsapp.',
  },
  newCodes: {
    action: 'Nya reservkoder',
    when: 'Om dina är borta eller börjar ta slut',
    text: 'Koderna du har nu slutar gälla.',
    confirm: 'Skapa nya koder',
  },
  turnOff: {
    action: 'Stäng av',
    question: 'Stänga av skyddet?',
    text: 'Utan tvåstegsverifiering räcker ditt lösenord för att logga in.',
    done: 'Tvåstegsverifieringen är avstängd',
  },
};
