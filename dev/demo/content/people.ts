export const demoPassword = 'every-class-has-a-coach';
export const chainName = 'Puls';
export const timezone = 'Europe/Stockholm';

export const gymNames = ['Södermalm', 'Vasastan', 'Östermalm'] as const;
export type GymName = (typeof gymNames)[number];

export const conceptNames = ['Spinning', 'Strength', 'HIIT', 'Dance', 'Yoga', 'Core'] as const;
export type ConceptName = (typeof conceptNames)[number];

export interface Profile {
  surname: string;
  gyms: readonly GymName[];
  concepts: readonly ConceptName[];
  role?: 'admin';
  language?: 'sv';
  status?: 'invited' | 'deactivated';
}

/** By first name. Maja sets up the chain. */
export const profiles = {
  Maja: { surname: 'Lind', gyms: gymNames, concepts: ['Spinning', 'Strength'], role: 'admin' },
  Hugo: { surname: 'Ek', gyms: ['Södermalm'], concepts: ['Spinning', 'Strength', 'HIIT'] },
  Sara: {
    surname: 'Nouri',
    gyms: ['Södermalm'],
    concepts: ['Spinning', 'Strength'],
    language: 'sv',
  },
  Omar: { surname: 'Haddad', gyms: ['Södermalm', 'Vasastan'], concepts: ['Yoga', 'Spinning'] },
  Elsa: { surname: 'Nyberg', gyms: ['Södermalm'], concepts: ['Dance', 'HIIT'] },
  Noah: { surname: 'Lund', gyms: ['Södermalm', 'Östermalm'], concepts: ['Strength', 'HIIT'] },
  Freja: { surname: 'Sandberg', gyms: ['Södermalm'], concepts: ['Yoga', 'Dance'] },
  Amina: { surname: 'Warsame', gyms: ['Södermalm'], concepts: ['Dance', 'HIIT'] },
  Viktor: { surname: 'Holm', gyms: ['Södermalm', 'Vasastan'], concepts: ['Strength', 'Core'] },
  Linnea: { surname: 'Åkesson', gyms: ['Södermalm', 'Östermalm'], concepts: ['Yoga', 'Core'] },
  Gustav: { surname: 'Berg', gyms: ['Vasastan'], concepts: ['Strength', 'HIIT'], role: 'admin' },
  Ida: { surname: 'Forsberg', gyms: ['Vasastan'], concepts: ['Spinning', 'Core'] },
  Mateo: { surname: 'Rojas', gyms: ['Vasastan', 'Östermalm'], concepts: ['Dance', 'HIIT'] },
  Tove: { surname: 'Wikström', gyms: ['Vasastan'], concepts: ['Yoga', 'Core'] },
  Emil: { surname: 'Dahl', gyms: ['Vasastan'], concepts: ['Spinning', 'Strength'] },
  Leila: { surname: 'Karimi', gyms: ['Vasastan'], concepts: ['HIIT', 'Yoga'] },
  Klara: { surname: 'Sjöberg', gyms: ['Östermalm'], concepts: ['Yoga', 'Core'], role: 'admin' },
  Anton: { surname: 'Öhman', gyms: ['Östermalm'], concepts: ['Spinning', 'Strength'] },
  Yasmin: { surname: 'Aydin', gyms: ['Östermalm'], concepts: ['Dance', 'Core'] },
  Filip: { surname: 'Norén', gyms: ['Östermalm'], concepts: ['Spinning', 'Strength'] },
  Saga: { surname: 'Virtanen', gyms: ['Östermalm'], concepts: ['Yoga', 'Dance'] },
  Daniel: { surname: 'Tesfay', gyms: ['Östermalm', 'Vasastan'], concepts: ['Spinning', 'HIIT'] },
  Wilma: { surname: 'Engström', gyms: ['Södermalm'], concepts: ['Dance'], status: 'invited' },
  Isak: { surname: 'Blom', gyms: ['Vasastan'], concepts: ['Core'], status: 'invited' },
  Petra: { surname: 'Hedlund', gyms: ['Södermalm'], concepts: ['Yoga'], status: 'deactivated' },
} as const satisfies Record<string, Profile>;
export type FirstName = keyof typeof profiles;

export const emailOf = (name: FirstName): string => `${name.toLowerCase()}@example.com`;

export const suggestedLogins: [FirstName, who: string][] = [
  ['Maja', 'a coach and admin of three gyms: see Needs attention, Coaches and Hours'],
  ['Hugo', 'a coach, with a trade to answer and a whole series to take'],
  ['Sara', 'a coach, in Swedish, whom Hugo has asked to step in'],
];
