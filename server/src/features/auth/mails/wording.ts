import type { Language } from '@inhopp/contract/choices';
import { limits } from '@inhopp/contract/limits';

const { temporaryPasswordDays: days, codeMinutes: minutes } = limits;

const en = {
  code: 'Code',
  codeLasts: `The code works once, for ${minutes} minutes.`,
  invite: {
    subject: (chain: string): string => `${chain} invites you to Inhopp`,
    intro: (chain: string): string =>
      `${chain} has created an account for you in Inhopp, where you see your sessions, plan them and swap with your colleagues. Sign in with these details.`,
  },
  newPassword: {
    subject: (chain: string): string => `New sign-in details from ${chain}`,
    intro: (chain: string): string =>
      `An admin at ${chain} has reset your Inhopp sign-in, and you have been signed out on all devices. Sign in again with these details.`,
  },
  details: {
    email: 'Email',
    password: 'Temporary password',
    open: 'Open Inhopp',
    lasts: `The password works for ${days} days. Choose one of your own once you have signed in.`,
    address: (url: string): string => `If the phone app asks for your gym’s address, enter ${url}`,
  },
  signInCode: {
    subject: 'Your Inhopp sign-in code',
    intro: 'Enter this in the app to finish signing in.',
    notYou: 'Not you? Then someone else knows your password. Change it under Account in the app.',
  },
  resetCode: {
    subject: 'Reset your Inhopp password',
    intro: 'Enter this in the app to choose a new password.',
    notYou: 'If you did not ask for this, ignore this email. Your password stays as it is.',
  },
  emailCode: {
    subject: 'Confirm your new email for Inhopp',
    intro: 'Enter this in the app to start signing in with this address.',
    notYou: 'If you did not ask for this, ignore this email. Nothing changes.',
  },
  emailChanged: {
    subject: 'Your Inhopp email was changed',
    intro: (email: string): string => `You now sign in to Inhopp with ${email}.`,
    notes: ['Not you? Then someone else knows your password. Talk to your gym admin at once.'],
  },
  twoStepOff: {
    subject: 'Two-step verification was turned off',
    intro:
      'An admin at your gym has turned off two-step verification for your Inhopp account. You now sign in with your password alone.',
    notes: [
      'You can turn it on again under Account in the app.',
      'If you did not ask for this, change your password and talk to your gym admin.',
    ],
  },
};

const sv: typeof en = {
  code: 'Kod',
  codeLasts: `Koden kan användas en gång och gäller i ${minutes} minuter.`,
  invite: {
    subject: (chain) => `${chain} bjuder in dig till Inhopp`,
    intro: (chain) =>
      `${chain} har skapat ett konto åt dig i Inhopp, där du ser dina pass, planerar dem och hittar vikarier. Logga in med de här uppgifterna.`,
  },
  newPassword: {
    subject: (chain) => `Nya inloggningsuppgifter från ${chain}`,
    intro: (chain) =>
      `En admin på ${chain} har återställt din inloggning till Inhopp, och du har loggats ut på alla enheter. Logga in igen med de här uppgifterna.`,
  },
  details: {
    email: 'E-post',
    password: 'Tillfälligt lösenord',
    open: 'Öppna Inhopp',
    lasts: `Lösenordet gäller i ${days} dagar. Välj ett eget när du har loggat in.`,
    address: (url) => `Om mobilappen frågar efter gymmets adress anger du ${url}`,
  },
  signInCode: {
    subject: 'Din inloggningskod till Inhopp',
    intro: 'Ange den här koden i appen för att slutföra inloggningen.',
    notYou:
      'Var det inte du? Då känner någon annan till ditt lösenord. Byt det under Konto i appen.',
  },
  resetCode: {
    subject: 'Återställ ditt lösenord till Inhopp',
    intro: 'Ange den här koden i appen för att välja ett nytt lösenord.',
    notYou: 'Har du inte bett om det här kan du bortse från mejlet. Ditt lösenord ändras inte.',
  },
  emailCode: {
    subject: 'Bekräfta din nya e-postadress i Inhopp',
    intro: 'Ange den här koden i appen för att börja logga in med den här adressen.',
    notYou: 'Har du inte bett om det här kan du bortse från mejlet. Inget ändras.',
  },
  emailChanged: {
    subject: 'Din e-postadress i Inhopp har ändrats',
    intro: (email) => `Nu loggar du in i Inhopp med ${email}.`,
    notes: [
      'Var det inte du? Då känner någon annan till ditt lösenord. Prata genast med gymmets admin.',
    ],
  },
  twoStepOff: {
    subject: 'Tvåstegsverifieringen har stängts av',
    intro:
      'En admin på ditt gym har stängt av tvåstegsverifieringen för ditt konto i Inhopp. Nu loggar du in med bara ditt lösenord.',
    notes: [
      'Du kan slå på den igen under Konto i appen.',
      'Har du inte bett om det här? Byt lösenord och prata med gymmets admin.',
    ],
  },
};

export const wording: Record<Language, typeof en> = { en, sv };
