import type { Schemas } from '../api/types.ts';
import type { Tone } from '../appearance/palettes.ts';
import type { ImportPhase } from './importApi.ts';

export type Outcome = Schemas['ImportOutcome'];

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  new: 'success',
  changed: 'info',
  review: 'warning',
  invalid: 'error',
  duplicate: 'secondary',
  unchanged: 'secondary',
  skipped: 'secondary',
};

export const OUTCOMES = Object.keys(OUTCOME_TONES) as Outcome[];

export const PHASE_TONES: Record<ImportPhase, Tone> = {
  analyzing: 'info',
  ready: 'warning',
  importing: 'info',
  completed: 'success',
  failed: 'error',
  undoing: 'info',
  undone: 'secondary',
};
