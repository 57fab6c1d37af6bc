export const calendar = {
  which: 'Sessions to show',
  make: 'Create link',
  link: 'Calendar link',
  copy: 'Copy link',
  how: 'How to add it',
  pace: 'Calendars refresh at their own pace, and some take a day. Inhopp always has the latest.',
  mine: {
    title: 'Your sessions, beside the rest of your day',
    text: 'A secret link keeps them in your Apple, Google or Outlook calendar. A session that is cancelled or given away leaves it.',
    secret: 'Keep it to yourself: whoever has the link sees when and where you lead.',
  },
  gym: {
    option: 'All sessions at {{gym}}',
    title: 'Let the front desk see who leads',
    text: 'A secret link shows the gym’s sessions in any calendar, with each coach’s first name. It works for as long as you are an admin there.',
    secret: 'Whoever has the link sees the gym’s sessions and the coaches’ first names.',
  },
  apple: {
    name: 'Apple',
    open: 'Open Calendar',
    noApp: 'No calendar opened. Copy the link and add it there.',
    steps: {
      first: 'On an iPhone, iPad or Mac, press *Open Calendar* below',
      second: 'Choose *Subscribe*, and confirm',
    },
  },
  google: {
    name: 'Google',
    steps: {
      first: 'Copy the link, and open *Google Calendar* on a computer',
      second: 'Beside Other calendars, choose *+* and *From URL*',
      third: 'Paste the link. On your phone, turn on *Sync* for the new calendar',
    },
  },
  outlook: {
    name: 'Outlook',
    steps: {
      first: 'Copy the link, and open the calendar in *Outlook on the web*',
      second: 'Choose *Add calendar* and *Subscribe from web*',
      third: 'Paste the link, and choose *Import*',
    },
  },
  end: {
    action: 'Turn off the link',
    title: 'Turn off the link?',
    text: 'Calendars that use it get no more changes, so remove it there too. You can then create a new link.',
    done: 'The link is turned off',
  },
};
