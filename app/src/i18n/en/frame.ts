export const frame = {
  timedOut: 'Inhopp took too long to answer. Try again',
  noAnswer:
    'The connection was lost. Inhopp checks whether this went through as soon as it is back',
  notSaved: 'That did not go through. Try again',
  savedAfterAll: 'Your last change went through after all',
  formerCoach: 'Former coach',
  unknownConcept: 'Session',
  admin: 'Admin',
  accountHint: 'Name, language, password',
  tabWithUnread_one: '{{title}}, {{count}} unread',
  tabWithUnread_other: '{{title}}, {{count}} unread',
  notStored: 'This is not saved on this device. It appears as soon as you are connected.',
  gone: {
    title: 'This is no longer available',
    text: 'It may have been removed, or belong to a gym that you are not part of.',
  },
  leave: {
    title: 'Discard changes?',
    text: 'Your changes have not been saved.',
    discard: 'Discard',
    stay: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    text: 'Nothing that you have saved is lost.',
    restart: 'Start again',
  },
  unread_one: '{{count}} unread',
  unread_other: '{{count}} unread',
};
