// Builds a purchase that awaits approval.
import type { Purchase } from '../../api/generated';
import { COURSE_ID, COURSE_TITLE } from './catalog';

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    id: 'purchase-1',
    courseId: COURSE_ID,
    courseTitle: COURSE_TITLE,
    amountUgx: 20_000,
    network: 'MTN',
    payerPhone: '+256772123456',
    reference: 'ENS-7K2M9Q',
    status: 'pending',
    isLate: false,
    createdAt: '2027-01-05T08:00:00Z',
    expiresInSec: 180,
    ...overrides,
  };
}
