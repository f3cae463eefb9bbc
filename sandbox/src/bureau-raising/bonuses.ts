import type { Bonus } from '../bureau/score';
import type { World } from '../core/world';
import type { Person } from '../people/person';

/** Every bonus that the bureau has granted this person, lapsed ones included. */
export function bonusesOf(_world: World, _person: Person): Bonus[] {
  return [];
}
