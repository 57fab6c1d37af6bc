import type { reach as english } from '../en/reach';

export const reach: typeof english = {
  heading: 'Så når vi dig',
  on: 'På',
  off: 'Av',
  thisPhone: 'Den här mobilen',
  thisDevice: 'Den här enheten',
  otherDevices_one: '{{count}} annan enhet',
  otherDevices_other: '{{count}} andra enheter',
  device: {
    on: 'Även när Inhopp är stängt',
    connecting: 'Ansluter…',
    notAllowed: 'Bara medan Inhopp är öppet',
    failing: 'Notiser kommer inte fram. Tryck för att försöka igen',
    unsupported: 'Kräver en webbläsare med notiser och en adress som börjar med https',
    notOnServer: 'Gymmets server skickar inga notiser till webbläsare',
  },
  email: {
    title: 'E-post',
    detail: 'När du missar en notis',
    failing: 'Det senaste mejlet till {{email}} gick inte att skicka',
    down: 'Gymmets server kan inte skicka e-post just nu',
    unavailable: 'Gymmets server skickar ingen e-post',
  },
  test: {
    action: 'Skicka ett test till mig',
    push: 'En testnotis är på väg',
    email: 'Ett test är på väg till {{email}}',
    none: 'Testet gick inte att skicka, varken som notis eller mejl',
  },
  none: {
    title: 'Vi når dig inte när Inhopp är stängt',
    off: 'Slå på notiser eller e-post, så att du inte missar en förfrågan eller en ändring.',
    failing: 'Slå på notiser, eller kontrollera din e-postadress under Konto.',
    down: 'Slå på notiser, eller säg till din admin att e-posten inte fungerar.',
    unavailable: 'Slå på notiser, eller be din admin att ordna så att e-post kan skickas.',
    muted: 'Båda valen som gäller pass är avstängda. Slå på minst ett av dem nedan.',
  },
  untilThen: {
    push: 'Tills dess får du notiser på dina andra enheter.',
    email: 'Tills dess mejlar vi dig på {{email}}.',
    none: 'Tills dess får du inte veta något när Inhopp är stängt.',
  },
  homeScreen: {
    why: 'En iPhone eller iPad visar notiser när Inhopp ligger på hemskärmen.',
    share: 'Tryck på *Dela* i webbläsaren',
    add: 'Välj *Lägg till på hemskärmen*',
    allow: 'Öppna Inhopp där, logga in och *tillåt notiser*',
    how: 'Visa hur',
    later: 'Senare',
  },
  install: { title: 'Installera Inhopp', detail: 'Öppnas från hemskärmen, som andra appar' },
  coach: {
    push: 'Får notiser',
    email: 'Bara via e-post',
    none: 'Går inte att nå',
    advice:
      '{{name}} får inte veta om förfrågningar eller ändringar när Inhopp är stängt. Be hen öppna Notisinställningar under Mer.',
  },
};
