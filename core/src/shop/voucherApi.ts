import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { studioParams, text } from '../api/fields';
import { LIMITS } from '../api/limits';
import { typedStudioCode } from '../studios/schemas';
import { deskVoucher, voucher } from './schemas';

/** Voucher codes are written like studio codes. */
export const typedVoucherCode = typedStudioCode;

const voucherParams = studioParams.extend({ code: typedVoucherCode });

const pageQuery = z.object({
  /** The code of the last voucher of the page before. */
  cursor: typedVoucherCode.optional(),
  /** Absent: both. */
  state: z.enum(['open', 'closed']).optional(),
});
const deskQuery = pageQuery.extend({
  search: text(LIMITS.titleChars).optional(),
});
export type VoucherQuery = z.output<typeof deskQuery>;

const nextCursor = z.string().nullable();

export const listOwnVouchers = endpoint({
  method: 'GET',
  path: '/studios/:studioId/vouchers',
  access: 'member',
  summary: "The caller's vouchers, newest first",
  params: studioParams,
  query: pageQuery,
  reply: z.object({ vouchers: z.array(voucher), nextCursor }),
});

export const findVouchers = endpoint({
  method: 'GET',
  path: '/studios/:studioId/desk/vouchers',
  access: 'trainer',
  summary: "Vouchers by member's name, perk or code, newest first",
  params: studioParams,
  query: deskQuery,
  reply: z.object({ vouchers: z.array(deskVoucher), nextCursor }),
});

export const handOverVoucher = endpoint({
  method: 'POST',
  path: '/studios/:studioId/desk/vouchers/:code/hand-over',
  access: 'trainer',
  summary: 'Mark an open voucher as handed over',
  params: voucherParams,
  reply: z.object({ voucher: deskVoucher }),
});

export const refundVoucher = endpoint({
  method: 'POST',
  path: '/studios/:studioId/desk/vouchers/:code/refund',
  access: 'admin',
  summary: 'Refund an open voucher, restoring its price and the stock',
  params: voucherParams,
  reply: z.object({ voucher: deskVoucher }),
});
