export const coaches = {
  search: 'Search name, gym or concept',
  groups: { invited: 'Invited', active: 'Active', deactivated: 'Deactivated' },
  status: { invited: 'Invited', active: 'Active', deactivated: 'Deactivated' },
  invite: 'Invite coach',
  sendInvite: 'Send invite',
  inviteAnother: 'Invite another',
  language: 'Language',
  languages: { sv: 'Svenska', en: 'English' },
  chooseGym: 'Choose at least one gym',
  conceptsHint:
    'The coach can take sessions, and gets swap requests, in these concepts at all their gyms.',
  adminAt: 'Admin at {{gym}}',
  soleAdmin: 'Its only admin. Name another, and let them sign in, before you step down or leave',
  adminHint: 'Plans the schedule and manages coaches',
  deactivatedNote: '{{name}} cannot sign in until the account is reactivated.',
  otherGyms: {
    invited: '{{name}} is also invited to {{gyms}}.',
    active:
      '{{name}} also belongs to {{gyms}}. Their account is managed by an admin of all their gyms.',
    deactivated:
      '{{name}} also belongs to {{gyms}}. To reactivate them, ask an admin of all their gyms, or have them removed from the others first.',
  },
  instead: {
    newPassword: 'They can use “Forgot your password?”, or ask whoever runs the server',
    twoStepOff: 'They can use a recovery code, or ask whoever runs the server',
    deactivate: 'If they leave your gym, untick it above',
  },
  trouble: {
    locked: {
      mark: 'Locked',
      text: 'Five sign-ins failed. The lock lifts by itself within 15 minutes, or at once with a new temporary password.',
    },
    inviteExpired: { mark: 'Invite expired', text: 'Resend it, or remove it if it is not needed.' },
    passwordExpired: {
      mark: 'Password expired',
      text: 'They never chose a password of their own, and need a new temporary one to sign in again.',
    },
  },
  rename: 'Correct the name',
  removeInvite: {
    action: 'Remove invite',
    title: 'Remove the invite to {{name}}?',
    text: 'The temporary password stops working, and the name and email are erased.',
    shared: 'The invite from their other gym stands.',
    done: 'Invite removed',
  },
  loseConcepts: {
    title: 'Remove {{concepts}} at every gym?',
    text: 'Concepts apply at all of a coach’s gyms: {{gyms}}. {{name}} and the other admins there are told. Sessions that they already have stay theirs.',
    own: 'Concepts apply at all your gyms: {{gyms}}. The other admins there are told. Sessions that you already have stay yours.',
  },
  handover: {
    mailed: {
      title: 'Email sent',
      text: '{{name}} has been sent a temporary password and a link to the app.',
    },
    no_mail: {
      title: 'Temporary password',
      text: 'Your gym does not send email from Inhopp, so give {{name}} the password yourself.',
    },
    mail_failed: {
      title: 'The email was not sent',
      text: 'The account is ready all the same. Give {{name}} this temporary password yourself, or send a new one later.',
    },
    unchanged: {
      title: 'Already has an account',
      text: '{{name}} now belongs to the gyms that you chose, with the rights that you chose there, and keeps the same name and password.',
    },
  },
  notSignedIn:
    '{{name}} has not signed in yet. If they have no password, use Resend under Coaches.',
  shownOnce: 'It is shown only now, and works for {{days}} days.',
  copyMessage: 'Copy a message to send',
  signInMessage:
    'Sign in to Inhopp at {{address}}\nEmail: {{email}}\nTemporary password: {{password}}',
  resend: {
    action: 'Resend invite',
    text: '{{name}} gets a new temporary password, and the earlier one stops working.',
    correct: 'Mistyped? Correct it here',
    detail: 'Or correct the email address',
    shared:
      'The address is {{email}}. Another gym has invited it too, so if it is wrong, remove your invite and send a new one.',
    adminElsewhere: 'Invited as an admin of another gym. Ask an admin there to resend it',
    confirm: 'Resend',
  },
  newPassword: {
    action: 'New temporary password',
    text: '{{name}} is signed out everywhere, and the current password stops working.',
    confirm: 'Replace password',
  },
  twoStepOff: {
    action: 'Turn off two-step verification',
    text: '{{name}} can then sign in with the password alone, and is told so. Make sure the request really comes from them.',
    confirm: 'Turn off',
    done: 'Two-step verification is off for {{name}}',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    text: '{{name}} is signed out and can no longer sign in.',
    done: '{{name}} is deactivated',
  },
  reactivate: { action: 'Reactivate', done: '{{name}} can sign in again' },
  leaveGyms: 'Remove {{name}} from {{gyms}}?',
  sessionsFreed_zero: 'No upcoming sessions are affected.',
  sessionsFreed_one: '1 upcoming session will need a new coach.',
  sessionsFreed_other: '{{count}} upcoming sessions will need a new coach.',
  stepDown: {
    title: 'Stop being an admin at {{gyms}}?',
    text: 'Only another admin can make you one again.',
    confirm: 'Step down',
  },
};
