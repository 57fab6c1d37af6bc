export const phone = {
  title: 'Phone number',
  none: 'Not given',
  label: 'Number (optional)',
  why: 'Your admins can call or text you when a session needs a coach.',
  share: 'Show it to colleagues',
  shareHint: 'They can then call or text you too',
  saved: 'Your number is saved',
  removed: 'Your number is removed',
  call: 'Call {{name}}',
  text: 'Text {{name}}',
};
