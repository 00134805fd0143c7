type FailureKind =
  | 'offline'
  | 'timed-out'
  /** There are no credentials, Apple refused them, or they changed while the call was under way. */
  | 'signed-out'
  /** A 429 outlasted its retries, or the rest of the quota is kept for pausing. */
  | 'throttled'
  | 'refused'
  | 'platform-fault'
  | 'cancelled'
  /** Something on this device failed, such as the keychain. */
  | 'device-fault';

/** Why a call failed, as plain data. It never holds the request, which carries the token. */
export interface Failure {
  kind: FailureKind;
  /** A sentence for the user: Apple's own words where it gave any. */
  message: string;
  status?: number;
  /** Apple's most specific error code. */
  code?: string;
  /** Where a reply differed from the shape that was expected: a path of field names, and no value. */
  unreadableAt?: string;
  /** The request left the device and no usable reply came back, so a write may still take effect. */
  unanswered?: boolean;
}

export class ApiError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

/** Another error's own text is dropped: nothing vouches that it is free of secrets. */
export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  return { kind: 'device-fault', message: 'Something went wrong on this device.', unanswered: true };
}
