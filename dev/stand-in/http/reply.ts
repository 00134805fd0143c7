export interface Reply {
  status: number;
  /** A string is sent as an HTML page, anything else as JSON. */
  body: unknown;
  headers?: Record<string, number>;
}

export interface Problem {
  code: string;
  message: string;
  field?: string;
}

/** The forms in which Apple's hosts have been seen to report an error. */
export const ERROR_SHAPES = {
  details: (problem: Problem) => ({ error: errorDetail(problem) }),
  bare: errorDetail,
  errors: ({ code, message }: Problem) => ({ error: { errors: [{ code, message }] } }),
  legacy: ({ code, message, field = '' }: Problem) => ({
    data: null,
    error: { errors: [{ messageCode: code, message, field }] },
  }),
  oauth: ({ code }: Problem) => ({ error: code }),
} satisfies Record<string, (problem: Problem) => object>;

export function errorDetail({ code, message, field }: Problem): object {
  return {
    code,
    message: 'The request could not be completed.',
    details: [{ code, message, info: { field } }],
  };
}

export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.status = status;
    this.problem = { code, message, field };
  }
}

/** Refuses the request with a 400 unless the rule holds. */
export function demand(
  rule: unknown,
  field: string,
  message: string,
  code = 'INVALID_VALUE_FIELD',
): asserts rule {
  if (!rule) throw new Refusal(400, code, message, field);
}

/** Runs `work`, and turns a refusal into a value. Any other error is a bug, and goes on up. */
export function unlessRefused<T>(work: () => T, refused: (refusal: Refusal) => T): T {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return refused(error);
    throw error;
  }
}

export function errorReply(status: number, problem: Problem): Reply {
  return { status, body: ERROR_SHAPES.details(problem) };
}

export function htmlReply(status = 503): Reply {
  return { status, body: '<html><body><h1>Service Unavailable</h1></body></html>' };
}
