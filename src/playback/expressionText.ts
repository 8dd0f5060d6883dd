// Reads the Italian words that change the tempo or the loudness.

export type TempoInstruction =
  /** `ratio` is the tempo at the end of the change, relative to the last metronome mark. */
  { readonly kind: 'gradual'; readonly ratio: number } | { readonly kind: 'aTempo' | 'tempoPrimo' };

/** Longer text is prose or a further verse, in which these words mean something else. */
const MAX_INSTRUCTION_LENGTH = 40;
const NEGATION_PATTERN = /\b(senza|non)\s+(rit|rall|allarg|accel|string|cresc|decresc|dim)/i;
const RITARDANDO_PATTERN = /\b(rit(ard(ando)?|en(uto)?)?|rall(ent(ando)?)?|allarg(ando)?)\b/i;
const ACCELERANDO_PATTERN = /\b(accel(erando)?|string(\.|endo))(?![a-z])/i;
const A_TEMPO_PATTERN = /\b(a|in)\s+tempo\b/i;
const TEMPO_PRIMO_PATTERN = /\btempo\s+(i|1|primo)\b/i;
const CRESCENDO_PATTERN = /\bcresc(endo)?\b/i;
const DIMINUENDO_PATTERN = /\b(dim(in(uendo)?)?|decresc(endo)?)\b/i;
const POCO_PATTERN = /\bpoco\b/i;
/** It means gradually, not slightly. */
const POCO_A_POCO_PATTERN = /\bpoco\s+a\s+poco\b/i;
const MOLTO_PATTERN = /\bmolto\b/i;
/** How much longer a beat is after a ritardando, and shorter after an accelerando. */
const TEMPO_FACTORS = { poco: 1.2, plain: 1.5, molto: 2 };

function isInstruction(text: string): boolean {
  return text.length <= MAX_INSTRUCTION_LENGTH && !NEGATION_PATTERN.test(text);
}

function getTempoFactor(text: string): number {
  if (MOLTO_PATTERN.test(text)) return TEMPO_FACTORS.molto;
  const isSlight = POCO_PATTERN.test(text.replace(POCO_A_POCO_PATTERN, ''));
  return isSlight ? TEMPO_FACTORS.poco : TEMPO_FACTORS.plain;
}

export function parseTempoText(text: string): TempoInstruction | undefined {
  if (!isInstruction(text)) return undefined;
  if (TEMPO_PRIMO_PATTERN.test(text)) return { kind: 'tempoPrimo' };
  if (A_TEMPO_PATTERN.test(text)) return { kind: 'aTempo' };
  if (RITARDANDO_PATTERN.test(text)) return { kind: 'gradual', ratio: 1 / getTempoFactor(text) };
  if (ACCELERANDO_PATTERN.test(text)) return { kind: 'gradual', ratio: getTempoFactor(text) };
  return undefined;
}

export function parseDynamicText(text: string): 'crescendo' | 'diminuendo' | undefined {
  if (!isInstruction(text)) return undefined;
  if (CRESCENDO_PATTERN.test(text)) return 'crescendo';
  return DIMINUENDO_PATTERN.test(text) ? 'diminuendo' : undefined;
}
