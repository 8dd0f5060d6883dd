import { buildScore } from '@/src/score/buildScore';
import type { Score } from '@/src/score/types';

export const MUSICXML_WITH_LOSSES = `<score-partwise version="4.0">
  <work><work-title>Blues</work-title></work>
  <part-list><score-part id="P1"><part-name>Alto Saxophone</part-name></score-part></part-list>
  <part id="P1"><measure number="1">
    <attributes><divisions>1</divisions></attributes>
    <figured-bass><figure><figure-number>6</figure-number></figure></figured-bass>
    <note><pitch><step>C</step><octave>5</octave></pitch><duration>4</duration><type>whole</type></note>
  </measure></part>
</score-partwise>`;

export function createDuet(title = 'Air', measureCount = 2): Score {
  const repeatMeasure = (text: string) => Array(measureCount).fill(text).join('|');
  return buildScore(
    [
      { instrument: 'flute', staves: [repeatMeasure('C5/4 D5 E5 F5')] },
      { instrument: 'cello', staves: [repeatMeasure('C3/2 G2')] },
    ],
    { title },
  );
}
