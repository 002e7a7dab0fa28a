/** `refusal` is an error response from the API; with the other kinds, none arrived. */
export type ApiErrorKind = 'refusal' | 'timeout' | 'unreachable';

interface Refusal {
  status: number;
  code: string;
  fields?: Record<string, string> | null;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  /** The stable snake_case code of a refusal. */
  readonly code: string | undefined;
  /** The localized messages of a refusal, by request field. */
  readonly fields: Record<string, string>;

  constructor(kind: ApiErrorKind, message: string, refusal?: Refusal) {
    super(message);
    this.kind = kind;
    this.status = refusal?.status;
    this.code = refusal?.code;
    this.fields = refusal?.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when no response arrived, so that the same request may succeed if it is sent again. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'refusal';
}
