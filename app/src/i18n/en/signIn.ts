export const signIn = {
  otherLanguage: 'Svenska',
  title: 'Sign in',
  email: 'Email',
  password: 'Password',
  submit: 'Sign in',
  forgot: 'Forgot your password?',
  accountsNote: 'Your gym creates your account. Ask your gym admin if you have none.',
  server: {
    title: 'Connect to your gym',
    text: 'Enter the address that your gym gave you. You only do this once.',
    label: 'Address',
    example: 'inhopp.yourgym.se',
    submit: 'Connect',
    notFound: 'No Inhopp server answers at that address. Check it and your connection',
    change: 'Change gym address',
  },
};
