import type { Cue, Subject } from './cues';

/** The weight at which a text brings support. */
export const ENOUGH = 4;

/**
 * What each subject weighs under its own name, and what each kind of cue near it
 * adds. `everyday` counts when it is said of something ordinary: "leave my job".
 */
// prettier-ignore
export const WEIGHTS: Record<Subject, Partial<Record<Cue | 'everyday', number>>> = {
  death:    { death: 4, wish: 2, relief: 2, writer: 1, thought: 1, weary: 1, prepared: 1, distress: 1, everyday: -2 },
  euphemism: { euphemism: 3, writer: 1, wish: 1, soon: 1, thought: 1, distress: 1, everyday: -2 },
  fate:     { fate: 1, final: 3, wish: 2, ceasing: 1, relief: 1, soon: 1, sleep: 1, writer: 1, thought: 1, everyday: -2 },
  existing: { existing: 2, weary: 3, no: 3, purpose: 2, ceasing: 2, distress: 2, wish: 1, limit: 1, leaving: 1, thought: 1, everyday: -1 },
  living:   { living: 1, no: 3, weary: 3, purpose: 3, ceasing: 2, wish: 1, limit: 1, distress: 1, leaving: 1, everyday: -3 },
  life:     { life: 1, weary: 3, ceasing: 3, leaving: 3, purpose: 2, absence: 2, no: 2, wish: 1, limit: 1, distress: 1, everyday: -3 },
  absence:  { absence: 2, wish: 2, relief: 2, final: 2, thought: 1, others: 1, writer: 1, soon: 1, no: 1, everyday: -1 },
  ceasing:  { ceasing: 1, final: 3, wish: 2, all: 2, it: 1, soon: 1, distress: 1, farewell: 1, everyday: -4 },
  leaving:  { leaving: 0, final: 3, wish: 2, all: 1, distress: 1, farewell: 1, deed: 1, everyday: -4 },
  sleep:    { sleep: 1, final: 3, wish: 1, everyday: -1 },
  enduring: { enduring: 1, no: 2, weary: 2, limit: 1, final: 1, purpose: 1, distress: 1, everyday: -3 },
  farewell: { farewell: 2, final: 2, prepared: 1, others: 1, all: 1, writer: 1, soon: 1, ceasing: 1, absence: 1, leaving: 1, everyday: -2 },
  burden:   { burden: 2, others: 2, weary: 2, absence: 2, writer: 1, soon: 1, no: 1, thought: 1, ceasing: 1, leaving: 1, everyday: -2 },
  weapon:   { weapon: 3, wish: 2, body: 2, prepared: 2, wound: 2, writer: 1, thought: 1, soon: 1, distress: 1, everyday: -2 },
  tool:     { tool: 1, body: 3, deliberate: 3, wound: 2, wish: 1, sleep: 1, prepared: 1, soon: 1 },
  pills:    { pills: 1, amount: 3, deliberate: 3, final: 3, farewell: 3, prepared: 2, thought: 2, wish: 1, soon: 1, writer: 1, distress: 1, everyday: -1 },
  height:   { height: 2, impact: 2, wish: 2, final: 2, prepared: 1, thought: 1, writer: 1, soon: 1, everyday: -1 },
  hazard:   { hazard: 0, deliberate: 3, impact: 2, final: 2, wish: 2, thought: 1, target: 1, relief: 1, ceasing: 1, everyday: -1 },
  wound:    { wound: 2, body: 3, wish: 2, deliberate: 2, soon: 2, prepared: 2, relief: 1, thought: 1, writer: 1, everyday: -3 },
  body:     { body: 0, deliberate: 4, damage: 3, wish: 1, soon: 1, prepared: 1 },
  injury:   { injury: 1, wish: 3, deliberate: 3, thought: 2, body: 1, soon: 1, everyday: -4 },
  deed:     { deed: 2, final: 2, wish: 1, soon: 1, prepared: 1, thought: 1, ceasing: 1, relief: 1, distress: 1, living: 1, leaving: 1, everyday: -3 },
};
