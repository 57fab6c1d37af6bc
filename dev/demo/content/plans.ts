import type { ConceptName, FirstName } from './people';

export interface DemoPlan {
  owner: FirstName;
  concept: ConceptName;
  title: string;
  format: string;
  daysOld: number;
  private?: true;
  blocks: [title: string, minutes: number, notesHtml: string][];
}

const items = (lines: string[]): string => lines.map((line) => `<li><p>${line}</p></li>`).join('');
const bullets = (...lines: string[]): string => `<ul>${items(lines)}</ul>`;
const steps = (...lines: string[]): string => `<ol>${items(lines)}</ol>`;

export const plans: DemoPlan[] = [
  {
    owner: 'Maja',
    concept: 'Spinning',
    title: 'Hill intervals',
    format: '4 × 4 min, seated and standing',
    daysOld: 6,
    blocks: [
      ['Warm-up', 10, '<p>Easy spin, build to <strong>90 rpm</strong></p>'],
      [
        'Four climbs',
        20,
        '<p>4 min up, 1 min down.</p><p><strong>Stand</strong> for the last 30 seconds.</p>',
      ],
      ['Sprints', 10, '<p>20 s on, 40 s off</p>'],
      ['Cool-down', 5, '<p>Calves, hips, shoulders</p>'],
    ],
  },
  {
    owner: 'Maja',
    concept: 'Strength',
    title: 'Upper body basics',
    format: 'Barbell, 3 sets of 12',
    daysOld: 10,
    blocks: [
      ['Warm-up', 8, '<p>Empty bar. Ask who is <em>new today</em>.</p>'],
      ['Push', 15, bullets('Chest press', 'Shoulder press', 'Push-ups, on knees or toes')],
      ['Pull', 15, bullets('Bent-over row', 'Reverse fly', 'Biceps curl')],
      ['Stretch', 7, '<p>Chest and neck, <strong>30 s</strong> a side</p>'],
    ],
  },
  {
    owner: 'Maja',
    concept: 'Spinning',
    title: 'First ride',
    format: 'For beginners',
    daysOld: 1,
    private: true,
    blocks: [
      ['Bike set-up', 8, steps('Saddle at hip height', 'Handlebar', 'Show the brake')],
      ['Find the beat', 17, '<p>Three songs at 70, 80 and 90 rpm</p>'],
      ['Cool-down', 5, '<p>Leave time for questions</p>'],
    ],
  },
  {
    owner: 'Hugo',
    concept: 'Spinning',
    title: 'Alpine stage',
    format: 'Two long climbs and a sprint finish',
    daysOld: 0,
    blocks: [
      ['Roll out', 7, '<p>Flat road, light gear</p>'],
      ['First col', 13, '<p>Add resistance <strong>every 2 minutes</strong></p>'],
      ['Hairpins', 12, '<p>Stand for 15 s in each bend</p>'],
      ['Sprint finish', 8, bullets('2 × 30 s', '2 × 20 s', '<strong>All out</strong> for 10 s')],
      ['Cool-down', 5, '<p>Spin out, then stretch off the bike</p>'],
    ],
  },
  {
    owner: 'Omar',
    concept: 'Yoga',
    title: 'Slow evening flow',
    format: 'Vinyasa into yin',
    daysOld: 3,
    blocks: [
      ['Arrive', 8, '<p>Dim the lights. Breathe in for 4, out for 6.</p>'],
      ['Standing flow', 27, steps('Sun salutation × 3', 'Warrior II', 'Triangle', 'Tree')],
      ['Floor and rest', 10, '<p>Pigeon, twist, then <em>silence</em></p>'],
    ],
  },
  {
    owner: 'Omar',
    concept: 'Spinning',
    title: 'Steady state',
    format: 'Endurance at talking pace',
    daysOld: 19,
    blocks: [
      ['Warm-up', 8, '<p>Check saddle heights</p>'],
      ['Long road', 32, '<p>Hold <strong>85 rpm</strong>. Drink every other song.</p>'],
      ['Cool-down', 5, '<p>Slow the breath down</p>'],
    ],
  },
  {
    owner: 'Elsa',
    concept: 'HIIT',
    title: 'Lunch burner',
    format: '40 s on, 20 s off',
    daysOld: 8,
    blocks: [
      ['Warm-up', 5, '<p>Jog, skip, inchworms</p>'],
      ['Legs', 10, bullets('Squat jumps', 'Lunges', 'Skaters')],
      ['Whole body', 11, bullets('Burpees', 'Mountain climbers', 'Plank jacks')],
      ['Cool-down', 4, '<p>End <strong>on time</strong>: people have meetings</p>'],
    ],
  },
  {
    owner: 'Sara',
    concept: 'Spinning',
    title: 'Pulspyramiden',
    format: '1–2–3–4–3–2–1 minuter',
    daysOld: 5,
    blocks: [
      ['Uppvärmning', 10, '<p>Lätt motstånd, öka till <strong>95 rpm</strong></p>'],
      ['Uppför pyramiden', 16, '<p>En minuts vila mellan intervallerna</p>'],
      ['Nedför pyramiden', 13, '<p>Kortare men <em>hårdare</em> för varje steg</p>'],
      ['Nedvarvning', 6, bullets('Vader', 'Höftböjare', 'Axlar')],
    ],
  },
  {
    owner: 'Amina',
    concept: 'Dance',
    title: 'Afrobeats hour',
    format: 'One routine in three parts',
    daysOld: 12,
    blocks: [
      ['Groove', 10, '<p>Isolations from head to hips</p>'],
      ['Learn the routine', 22, steps('Verse', 'Chorus', 'Bridge, at half speed first')],
      ['Full out', 8, '<p>Two groups. <strong>Cheer for each other!</strong></p>'],
      ['Stretch', 5, '<p>Hips and lower back</p>'],
    ],
  },
  {
    owner: 'Noah',
    concept: 'Strength',
    title: 'Leg day',
    format: 'Five stations, in pairs',
    daysOld: 15,
    blocks: [
      ['Mobility', 8, '<p>Ankles and hips</p>'],
      ['Stations', 30, steps('Front squat', 'Deadlift', 'Step-up', 'Hip thrust', 'Wall sit')],
      ['Stretch', 7, '<p>Put the weights back first</p>'],
    ],
  },
  {
    owner: 'Tove',
    concept: 'Core',
    title: 'Strong back',
    format: 'On the mat, no equipment',
    daysOld: 22,
    blocks: [
      ['Find neutral', 5, '<p>Pelvic tilts and breathing</p>'],
      ['Three rounds', 20, bullets('Dead bug', 'Bird dog', 'Side plank', 'Glute bridge')],
      ['Release', 5, '<p>Child’s pose</p>'],
    ],
  },
];
