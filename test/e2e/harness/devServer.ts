// A test's handle on its dev server: the clock, the SMS outbox and accounts.
import { randomInt } from 'node:crypto';

import type { Session, User, UserUpdate } from '../../../api/generated';
import { type ApiClient, createApiClient } from './apiClient';

/** A signed-in user, whose methods call the API under /v1 with their token. */
export type Account = ApiClient & { token: string; user: User };

/** The last four digits avoid those that make the fake payment gateway fail. */
export function generatePhone(): string {
  return `+25677${randomInt(100, 1000)}${randomInt(1000, 10_000)}`;
}

export class DevServer {
  private readonly client: ApiClient;
  private reviewer: Promise<Account> | undefined;

  constructor(readonly url: string) {
    this.client = createApiClient(url);
  }

  /** Moves the server's clock forward and starts the jobs that become due. */
  advanceClock(advanceSec: number): Promise<void> {
    return this.client.post('/dev/clock', { advanceSec });
  }

  /** Returns the texts sent to `phone`, newest first. */
  async listSms(phone: string): Promise<string[]> {
    const messages = await this.client.get<{ text: string }[]>(`/dev/sms?phone=${encodeURIComponent(phone)}`);
    return messages.map((message) => message.text);
  }

  async getLatestCode(phone: string): Promise<string> {
    const code = /\b\d{6}\b/.exec((await this.listSms(phone)).join('\n'))?.[0];
    if (!code) throw new Error(`no code was sent to ${phone}`);
    return code;
  }

  /** A second sign-in of one phone needs `advanceClock(60)` first. */
  async signIn(phone: string): Promise<Account> {
    await this.client.post('/v1/auth/codes', { phone });
    const session = await this.client.post<Session>('/v1/auth/sessions', {
      phone,
      code: await this.getLatestCode(phone),
    });
    return { ...createApiClient(`${this.url}/v1`, session.token), ...session };
  }

  async createLearner({
    phone = generatePhone(),
    ...profile
  }: UserUpdate & { phone?: string } = {}): Promise<Account> {
    const account = await this.signIn(phone);
    const defaults: UserUpdate = { name: 'David Kato', district: 'Wakiso', enterprises: ['poultry'] };
    return { ...account, user: await account.patch<User>('/me', { ...defaults, ...profile }) };
  }

  /** Returns the server's one reviewer, creating them on the first call. */
  getReviewer(): Promise<Account> {
    this.reviewer ??= this.createLearner({ name: 'Grace Atim' }).then(async (account) => {
      await this.client.post('/dev/reviewers', { phone: account.user.phone });
      return account;
    });
    return this.reviewer;
  }
}
