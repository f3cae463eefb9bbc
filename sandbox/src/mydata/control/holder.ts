import { findInstitution } from '@csf/contract/institutions/directory';
import { z } from 'zod';
import { phoneNumber, type Person } from '../../people/person';
import type { Network } from '../network';
import { holderKey } from '../tables';

export const holderChoice = z.object({
  phone: phoneNumber,
  institutionId: z.string().refine(findInstitution, 'Not an id of the directory'),
});

/** A person at an institution, which is what nearly every control acts on. */
export interface Holder {
  person: Person;
  institutionId: string;
  key: string;
}

export function readHolder(network: Network, input: unknown): Holder {
  const { phone, institutionId } = holderChoice.parse(input);
  const person = network.world.people.require(phone);
  return { person, institutionId, key: holderKey(person.ci, institutionId) };
}
