import { CLEFS } from '@/src/score/clef';
import type { PartOptions } from '@/src/score/createScore';
import { INSTRUMENT_IDS } from '@/src/score/enums';
import { INSTRUMENTS, type InstrumentFamily } from '@/src/score/instruments';

export const VOICE_TYPES = {
  soprano: { instrument: 'voice', name: 'Soprano', shortName: 'S.' },
  alto: { instrument: 'voice', name: 'Alto', shortName: 'A.' },
  tenor: { instrument: 'voice', name: 'Tenor', shortName: 'T.', clefs: [CLEFS.trebleOctaveDown] },
  bass: { instrument: 'voice', name: 'Bass', shortName: 'B.', clefs: [CLEFS.bass] },
} as const satisfies Record<string, PartOptions>;

export const GUITAR_WITH_TAB: PartOptions = { instrument: 'guitar', hasLinkedTab: true };

export interface InstrumentGroup {
  readonly title: string;
  readonly choices: readonly PartOptions[];
}

function listFamily(family: InstrumentFamily): PartOptions[] {
  return INSTRUMENT_IDS.filter((id) => INSTRUMENTS[id].family === family).map((instrument) =>
    instrument === 'guitar' ? GUITAR_WITH_TAB : { instrument },
  );
}

export const INSTRUMENT_GROUPS: readonly InstrumentGroup[] = [
  { title: 'Keyboards', choices: listFamily('keyboard') },
  { title: 'Guitar and harp', choices: listFamily('plucked') },
  { title: 'Voices', choices: [...listFamily('voice'), ...Object.values(VOICE_TYPES)] },
  { title: 'Woodwinds', choices: listFamily('woodwind') },
  { title: 'Brass', choices: listFamily('brass') },
  { title: 'Strings', choices: listFamily('strings') },
  { title: 'Percussion', choices: listFamily('percussion') },
];
