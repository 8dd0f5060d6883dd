import { CLEFS } from '@/src/score/clef';
import { INSTRUMENT_IDS } from '@/src/score/enums';
import { findInvariantViolations } from '@/src/score/invariants';

import { INSTRUMENT_GROUPS } from '../instrumentChoices';
import {
  createDefaultFields,
  createScoreFromValues,
  newScoreSchema,
  PICKUPS,
  type NewScoreFields,
} from '../newScoreForm';
import { SCORE_TEMPLATES } from '../templates';

const VALID_FIELDS = { ...createDefaultFields(100), title: 'Test' };

function createScoreFromFields(changes: Partial<NewScoreFields>) {
  return createScoreFromValues(newScoreSchema.parse({ ...VALID_FIELDS, ...changes }));
}

function findTemplateParts(name: string) {
  return SCORE_TEMPLATES.filter((template) => template.name === name).flatMap((template) => template.parts);
}

function findPickup(name: string) {
  return PICKUPS.find((pickup) => pickup.name === name);
}

it.each(SCORE_TEMPLATES)('creates a valid score from the template $name', ({ parts }) => {
  expect(findInvariantViolations(createScoreFromFields({ parts: [...parts] }))).toEqual([]);
});

it.each([
  ['SATB', [CLEFS.treble, CLEFS.treble, CLEFS.trebleOctaveDown, CLEFS.bass]],
  ['Chorale on two staves', [CLEFS.treble, CLEFS.bass]],
])('gives %s its conventional clefs', (name, expectedClefs) => {
  const { parts, measures } = createScoreFromFields({ parts: findTemplateParts(name) });

  expect(parts.map((part) => measures[0].parts[part.id].staves[0].clef)).toEqual(expectedClefs);
});

it('numbers a repeated instrument', () => {
  const score = createScoreFromFields({ parts: [{ instrument: 'flute' }, { instrument: 'flute' }] });

  expect(score.parts.map((part) => part.name)).toEqual(['Flute', 'Flute 2']);
});

it('puts a pickup before the full measures', () => {
  const score = createScoreFromFields({ pickup: findPickup('Quarter note'), measureCount: '2' });

  expect(score.measures.map((measure) => measure.irregularLength)).toEqual([
    { numerator: 1, denominator: 4 },
    undefined,
    undefined,
  ]);
});

it.each<[keyof NewScoreFields, unknown]>([
  ['title', '   '],
  ['title', 'a'.repeat(121)],
  ['parts', []],
  ['tempoBpm', '19'],
  ['tempoBpm', '301'],
  ['tempoBpm', '90.5'],
  ['measureCount', '0'],
  ['pickup', findPickup('Whole note')],
])('reports an invalid %s at that field (case %#)', (fieldName, value) => {
  const result = newScoreSchema.safeParse({ ...VALID_FIELDS, [fieldName]: value });

  expect(result.error?.issues.map((issue) => issue.path)).toEqual([[fieldName]]);
});

it('offers every instrument', () => {
  const offeredIds = INSTRUMENT_GROUPS.flatMap((group) => group.choices.map((choice) => choice.instrument));

  expect(new Set(offeredIds)).toEqual(new Set(INSTRUMENT_IDS));
});
