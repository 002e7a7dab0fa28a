import { create, get, isSupported } from 'react-native-passkeys';

/** WebAuthn's JSON form of options or of a credential. The app passes it through unread. */
export type WebAuthnJson = Record<string, unknown>;

export interface Passkeys {
  isSupported: () => boolean;
  /** Creates a passkey from `publicKey` creation options. Resolves to null if the user cancels. */
  createCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
  /** Signs the challenge in `publicKey` request options. Resolves to null if the user cancels. */
  getCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
}

/** The library has no common error type: iOS sets `code`, Android `message`, WebAuthn `name`. */
function isCancellation({ code, message, name }: Error & { code?: unknown }): boolean {
  return (
    code === 'ERR_USER_CANCELLED' ||
    /^(UserCancelled|DomError: NotAllowedError)/.test(message) ||
    name === 'NotAllowedError'
  );
}

async function completeCeremony(
  ceremony: Promise<{ clientExtensionResults?: object | null } | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    if (!credential) return null;
    // The native modules report an absent member as null, where WebAuthn requires an object.
    return { ...credential, clientExtensionResults: credential.clientExtensionResults ?? {} };
  } catch (error) {
    if (error instanceof Error && isCancellation(error)) return null;
    throw error;
  }
}

export const devicePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => completeCeremony(create(options as Parameters<typeof create>[0])),
  getCredential: (options) => completeCeremony(get(options as Parameters<typeof get>[0])),
};
