export const fields = {
  required: 'Fill this in',
  choose: 'Choose one',
  tooShort: 'Use at least {{limit}} characters',
  tooLong: 'Use at most {{limit}} characters',
  tooSmall: 'Must be at least {{limit}}',
  tooBig: 'Must be at most {{limit}}',
  tooFew: 'At least {{limit}} is needed',
  tooMany: 'At most {{limit}} are allowed',
  email: 'Enter an email address, like name@gym.se',
  phone: 'Enter a phone number, like 070-174 06 10',
  checkMarked: 'Check the marked fields',
  invalid: 'Check what you entered',
};
