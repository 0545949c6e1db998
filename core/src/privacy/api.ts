import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import { role } from '../studios/schemas';

/** A studio that would be left without an admin. */
export const handover = z.object({
  studioId: id,
  studioName: z.string(),
  /** Trainers before members, and the longest-serving first. */
  candidates: z.array(
    z.object({ membershipId: id, displayName: z.string().nullable(), role })
  ),
});
export type Handover = z.output<typeof handover>;

/** Who takes over when the sole admin names nobody. */
export function defaultSuccessor({ candidates }: Handover): string | undefined {
  return candidates.find((each) => each.role === 'trainer')?.membershipId;
}

export const listHandovers = endpoint({
  method: 'GET',
  path: '/me/handovers',
  access: 'user',
  summary: 'The studios whose only admin is the caller, and who could follow',
  reply: z.object({ handovers: z.array(handover) }),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  access: 'user',
  summary: 'Sign out everywhere and have all data about the caller erased',
  query: z.object({
    /** Membership ids, separated by commas. One that cannot follow is ignored. */
    successorIds: z.string().max(4000).optional(),
  }),
});

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  access: 'user',
  summary: 'Everything stored about the caller, as a JSON file',
});
