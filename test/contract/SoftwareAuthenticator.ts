import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import type { ApiClient } from '@/api/client';

// Flags of WebAuthn's authenticator data.
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;
/** CBOR for `{fmt: "none", attStmt: {}, authData: `, up to the byte string's one-byte length. */
const ATTESTATION_PREFIX = 'a363666d74646e6f6e656761747453746d74a068617574684461746158';
/** CBOR for an ES256 COSE key up to its x coordinate, and between x and y. */
const KEY_X_PREFIX = 'a5010203262001215820';
const KEY_Y_PREFIX = '225820';

function hashSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest();
}

/** Holds one discoverable ES256 credential, as a phone's passkey provider would. */
export class SoftwareAuthenticator {
  private readonly credentialId = randomBytes(16);
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private userHandle = '';

  constructor(private readonly origin: string) {}

  async registerPasskey(api: ApiClient, name?: string) {
    const { challengeId, options } = await api.post('/auth/passkeys/registration/options');
    const credential = this.createCredential(options);
    return api.post('/auth/passkeys/registration', { body: { challengeId, credential, name } });
  }

  createCredential(options: unknown) {
    this.userHandle = (options as { user: { id: string } }).user.id;
    const { x = '', y = '' } = this.keys.publicKey.export({ format: 'jwk' });
    const data = Buffer.concat([
      this.buildAuthenticatorData(USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
      Buffer.alloc(16), // AAGUID
      Buffer.of(0, this.credentialId.length),
      this.credentialId,
      Buffer.from(KEY_X_PREFIX, 'hex'),
      Buffer.from(x, 'base64url'),
      Buffer.from(KEY_Y_PREFIX, 'hex'),
      Buffer.from(y, 'base64url'),
    ]);
    return this.buildCredential({
      clientDataJSON: this.buildClientData('webauthn.create', options),
      attestationObject: Buffer.concat([
        Buffer.from(ATTESTATION_PREFIX, 'hex'),
        Buffer.of(data.length),
        data,
      ]),
    });
  }

  getCredential(options: unknown) {
    const clientDataJSON = this.buildClientData('webauthn.get', options);
    const authenticatorData = this.buildAuthenticatorData(USER_PRESENT_AND_VERIFIED);
    const signedData = Buffer.concat([authenticatorData, hashSha256(clientDataJSON)]);
    return this.buildCredential({
      clientDataJSON,
      authenticatorData,
      signature: sign('sha256', signedData, this.keys.privateKey),
      userHandle: Buffer.from(this.userHandle, 'base64url'),
    });
  }

  private buildAuthenticatorData(flags: number) {
    const signatureCounter = Buffer.alloc(4);
    return Buffer.concat([
      hashSha256(new URL(this.origin).hostname),
      Buffer.of(flags),
      signatureCounter,
    ]);
  }

  private buildClientData(type: string, options: unknown) {
    const { challenge } = options as { challenge: string };
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private buildCredential(fields: Record<string, Buffer>) {
    const id = this.credentialId.toString('base64url');
    const entries = Object.entries(fields).map(([name, bytes]) => [
      name,
      bytes.toString('base64url'),
    ]);
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) };
  }
}
