export const planSync = {
  later: 'changes sync later',
  conflict: 'The plan was also changed on another device. Both versions are in My plans.',
  notAttached: 'The plan is saved, but not attached',
  chosenSince: 'The session has been given another plan or concept since.',
  staysPrivate: 'The plan was made private on another device, and stays so.',
  deviceFull: 'There is no space left on this device. Free some up and try again.',
  attached: 'Plan attached',
  kept_one: '1 later week keeps its own plan.',
  kept_other: '{{count}} later weeks keep their own plans.',
};
