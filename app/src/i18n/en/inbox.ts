export const inbox = {
  new: 'New',
  markAllRead: 'Mark all as read',
  showOlder: 'Show older',
  dismiss: 'Dismiss',
  sessions_one: '{{count}} session',
  sessions_other: '{{count}} sessions',
  before: 'Was {{before}}',
  unlisted_one: '{{count}} session can no longer be shown here.',
  unlisted_other: '{{count}} sessions can no longer be shown here.',
  groups: {
    yours: 'Given to you',
    restored: 'On again',
    notYours: 'No longer yours',
    cancelled: 'Called off',
    moved: 'Moved or changed',
    expired: 'Not taken',
    uncovered: 'Not covered',
    withoutPlan: 'Without a plan',
    asked: 'Can you step in?',
  },
  empty: {
    title: 'No notifications yet',
    text: 'This is where you hear when you are made coach of a session, or a colleague asks for a swap.',
  },
  settings: {
    heading: 'Notify me about',
    footnote:
      'Your choices apply on all your devices. What you switch off is still there to read, behind the bell and in the chat.',
  },
  topics: {
    chat: 'Chat messages',
    swaps: 'Help and swap requests',
    assigned: 'Assigned as coach',
    account: 'Your account',
  },
  details: {
    chat: 'New messages in your channels',
    swaps: 'A session needs someone to step in, or someone takes yours',
    assigned: 'You get a session, or one of yours is changed or cancelled',
  },
  ask: {
    title: 'Know when you are needed',
    text: 'Get a notification when a colleague asks for a swap, your session changes or someone writes in the chat. You choose which.',
    allow: 'Turn on notifications',
    later: 'Not now',
  },
  denied: {
    title: 'Notifications are blocked',
    phone: 'You hear nothing while Inhopp is closed. Allow notifications in your phone’s settings.',
    browser:
      'You only see them while Inhopp is in view. To allow them, open the site settings beside the address bar, or your phone’s settings if Inhopp is on its home screen.',
    openSettings: 'Open settings',
  },
};
