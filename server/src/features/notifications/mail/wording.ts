import type { Language } from '@inhopp/contract/choices';

const en = {
  settings: 'Notification settings',
  test: {
    title: 'A test from Inhopp',
    body: 'It works. This is how requests and changes will reach you.',
  },
};

const sv: typeof en = {
  settings: 'Aviseringar',
  test: {
    title: 'Ett test från Inhopp',
    body: 'Det fungerar. Så här når förfrågningar och ändringar dig.',
  },
};

export const wording: Record<Language, typeof en> = { en, sv };
