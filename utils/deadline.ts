// Where a waiting thread stands against its deadline.

/** The instructor is reminded when this much time is left. */
const DUE_SOON_SEC = 12 * 60 * 60;

export interface Deadline {
  urgency: 'normal' | 'dueSoon' | 'overdue';
  /** The time until the deadline, or since it when overdue. */
  distanceSec: number;
}

export function getDeadline(dueAt: string, nowMs: number): Deadline {
  const remainingSec = (Date.parse(dueAt) - nowMs) / 1000;
  if (remainingSec <= 0) return { urgency: 'overdue', distanceSec: Math.abs(remainingSec) };
  return { urgency: remainingSec <= DUE_SOON_SEC ? 'dueSoon' : 'normal', distanceSec: remainingSec };
}
