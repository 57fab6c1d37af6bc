import { conceptColors } from './choices';
import type { Concept } from './directory';

type Look = Pick<Concept, 'color' | 'icon'>;

const usualLooks: [RegExp, Look][] = [
  [/spin|cyk|cycl|bike|rpm/i, { color: 'blue', icon: 'riding' }],
  [/yoga|balance|meditat/i, { color: 'purple', icon: 'leaf' }],
  [/hiit|tabata|interval|grit/i, { color: 'yellow', icon: 'flashlight' }],
  [/dan[sc]|zumba/i, { color: 'pink', icon: 'music' }],
  [/box|combat/i, { color: 'orange', icon: 'boxing' }],
  [/styrk|strength|pump|skivstång/i, { color: 'teal', icon: 'boxing' }],
  [/löp|run/i, { color: 'green', icon: 'run' }],
  [/vatten|aqua|sim|swim/i, { color: 'blue', icon: 'drop' }],
  [/core|pilates|rörlig|mobility/i, { color: 'green', icon: 'body' }],
  [/cirkel|circuit|cross/i, { color: 'orange', icon: 'timer' }],
];

// Red means "needs coach", so only an admin's own choice makes a concept red.
const calmColors = conceptColors.filter((color) => color !== 'red');

export function suggestLook(name: string, position: number): Look {
  const usual = usualLooks.find(([pattern]) => pattern.test(name));
  return (
    usual?.[1] ?? { color: calmColors[position % calmColors.length] ?? 'blue', icon: 'heart-pulse' }
  );
}
