import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  otherLanguage: 'English',
  title: 'Logga in',
  email: 'E-post',
  password: 'Lösenord',
  submit: 'Logga in',
  forgot: 'Glömt lösenordet?',
  accountsNote: 'Ditt gym skapar ditt konto. Fråga gymmets admin om du inte har något.',
  server: {
    title: 'Anslut till ditt gym',
    text: 'Ange adressen som du har fått av ditt gym. Det behövs bara en gång.',
    label: 'Adress',
    example: 'inhopp.dittgym.se',
    submit: 'Anslut',
    notFound: 'Ingen Inhopp-server svarar på adressen. Kontrollera den och din anslutning',
    change: 'Byt gymmets adress',
  },
};
