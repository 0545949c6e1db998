import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, instant, studioParams, text } from '../api/fields';
import { LIMITS } from '../api/limits';
import { ledgerPage, ledgerQuery } from '../rewards/api';
import { membership, role } from '../studios/schemas';

const memberParams = studioParams.extend({ membershipId: id });
const membershipReply = z.object({ membership });

export const member = membership.extend({
  displayName: z.string().nullable(),
  /** False once removed. */
  active: z.boolean(),
  joinedAt: instant,
});
export type Member = z.output<typeof member>;

export const memberDetails = z.object({
  member,
  paths: z.array(
    z.object({ id, title: z.string(), completed: z.int(), stages: z.int() })
  ),
});
export type MemberDetails = z.output<typeof memberDetails>;

const change = z.int().min(-LIMITS.adjustment).max(LIMITS.adjustment).nullish();

export const adjustmentInput = z.object({
  note: text(LIMITS.noteChars).min(1),
  xp: change,
  stars: change,
  hearts: change,
});
export type AdjustmentInput = z.output<typeof adjustmentInput>;

export const listMembers = endpoint({
  method: 'GET',
  path: '/studios/:studioId/members',
  access: 'admin',
  summary: 'Members by name, the removed ones last',
  params: studioParams,
  query: ledgerQuery.extend({ search: text(LIMITS.titleChars).optional() }),
  reply: z.object({
    members: z.array(member),
    nextCursor: z.string().nullable(),
  }),
});

export const getMember = endpoint({
  method: 'GET',
  path: '/studios/:studioId/members/:membershipId',
  access: 'admin',
  summary: "A member's balances and progress on the published paths",
  params: memberParams,
  reply: memberDetails,
});

export const getMemberLedger = endpoint({
  method: 'GET',
  path: '/studios/:studioId/members/:membershipId/ledger',
  access: 'admin',
  summary: "Every change to a member's balances, last recorded first",
  params: memberParams,
  query: ledgerQuery,
  reply: ledgerPage,
});

export const changeRole = endpoint({
  method: 'PATCH',
  path: '/studios/:studioId/members/:membershipId',
  access: 'admin',
  summary: "Change a member's role",
  params: memberParams,
  body: z.object({ role }),
  reply: membershipReply,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/studios/:studioId/members/:membershipId',
  access: 'admin',
  summary: 'Remove a member, keeping what they earned',
  params: memberParams,
});

export const reinstateMember = endpoint({
  method: 'POST',
  path: '/studios/:studioId/members/:membershipId/reinstate',
  access: 'admin',
  summary: 'Let a removed member back in, with all that they had',
  params: memberParams,
  reply: membershipReply,
});

export const adjustBalance = endpoint({
  method: 'POST',
  path: '/studios/:studioId/members/:membershipId/adjustments',
  access: 'admin',
  summary: "Add to or take from a member's balances, once per id",
  params: memberParams,
  body: adjustmentInput.extend({ id }),
  reply: membershipReply,
});
