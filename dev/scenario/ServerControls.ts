import type { Funding } from '@/api/types';

import type { PayoutMode } from '../server/state';
import type { Fetch } from './fetchAdapter';

const DAY_MS = 24 * 60 * 60 * 1000;

export type FundingResult = 'complete' | 'fail';

export interface ServerConnection {
  baseUrl: string;
  fetch: Fetch;
}

/** Calls the control routes that the fake server and the real server's dev entry share. */
export class ServerControls {
  private clockOffsetMs = 0;

  constructor(readonly connection: ServerConnection) {}

  /**
   * Requests the path and query of `url` from `baseUrl`, since the server's public origin can be
   * another host. Follows no redirect.
   */
  fetchPath(url: string, init?: RequestInit): Promise<Response> {
    const { baseUrl, fetch } = this.connection;
    const { pathname, search } = new URL(url, baseUrl);
    return fetch(new Request(`${baseUrl}${pathname}${search}`, { redirect: 'manual', ...init }));
  }

  /** Returns the last code that was mailed to `email`. */
  async getCode(email: string): Promise<string> {
    const body = await this.sendControl('GET', `/dev/code?email=${encodeURIComponent(email)}`);
    return (JSON.parse(body) as { code: string }).code;
  }

  /** Sets the server's clock, which keeps running. `null` returns it to the system's time. */
  async setClock(now: Date | string | null): Promise<void> {
    this.clockOffsetMs = now ? new Date(now).getTime() - Date.now() : 0;
    await this.sendControl('PUT', '/dev/clock', { now });
  }

  async advanceClock(dayCount: number): Promise<void> {
    await this.setClock(new Date(Date.now() + this.clockOffsetMs + dayCount * DAY_MS));
  }

  /** Runs every background job once: rollups, approvals, payouts and plan expiry. */
  async runJobs(): Promise<void> {
    await this.sendControl('POST', '/dev/jobs');
  }

  async setPayoutMode(mode: PayoutMode): Promise<void> {
    await this.sendControl('PUT', '/dev/payouts', { mode });
  }

  async settleFunding(funding: Funding, result: FundingResult): Promise<void> {
    await this.sendControl('POST', `/dev/checkout/${funding.id}/${result}`);
  }

  private async sendControl(method: string, path: string, body?: object): Promise<string> {
    const response = await this.fetchPath(path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (response.status >= 400)
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text;
  }
}
