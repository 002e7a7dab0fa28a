import type { Push, PushMessage, PushPermission } from '@/services';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export class FakePush implements Push {
  permission: PushPermission = 'undetermined';
  /** What the user answers to the permission prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  private readonly handlers = new Set<(message: PushMessage) => void>();

  getPermission = async (): Promise<PushPermission> => this.permission;

  register = async (): Promise<string | null> => {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission === 'granted' ? FAKE_PUSH_TOKEN : null;
  };

  onMessage = (handler: (message: PushMessage) => void): (() => void) => {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  };

  emitMessage = (message: PushMessage = { wasTapped: false }): void => {
    this.handlers.forEach((handler) => handler(message));
  };
}
