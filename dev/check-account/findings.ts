import { failureOf } from '@/core/api/failure';
import type { Listing } from '@/features/ads/domain/ads.api';

/** Apple's own sentence is left out, since it can quote a name or an amount. */
function describe(error: unknown): string {
  const { kind, status, code, unreadableAt } = failureOf(error);
  return [
    kind,
    status && `HTTP ${status}`,
    code?.match(/^[A-Za-z_]+$/)?.[0],
    unreadableAt && `unexpected ${unreadableAt}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Prints a line for each check, with nothing in it that could not go into a public bug report. */
export class Findings {
  failed = 0;
  private passed = 0;
  private skipped = 0;
  private sums = 0;
  readonly print: (line: string) => void;

  constructor(print: (line: string) => void) {
    this.print = print;
  }

  record(check: string, problem: string | null): void {
    if (problem) this.failed += 1;
    else this.passed += 1;
    this.print(problem ? `  FAILED   ${check}: ${problem}` : `  passed   ${check}`);
  }

  recordSum(check: string, problem: string | null): void {
    this.sums += 1;
    this.record(check, problem);
  }

  conclude(version: string | undefined): void {
    this.print(
      `\n${this.passed} passed, ${this.failed} failed, ${this.skipped} skipped (Adtiller ${version})`,
    );
    if (this.sums === 0) this.print('No figures were checked. That takes an account with recent activity.');
  }

  skip(checks: string, reason: string): void {
    this.skipped += 1;
    this.print(`  skipped  ${checks}: ${reason}`);
  }

  /** Gives nothing when the call fails, so that checks which build on it are left out. */
  async call<Result>(
    check: string,
    call: Promise<Result>,
    problemIn: (result: Result) => string | null = () => null,
  ): Promise<Result | undefined> {
    try {
      const result = await call;
      const problem = problemIn(result);
      this.record(check, problem);
      return problem ? undefined : result;
    } catch (error) {
      this.record(check, describe(error));
      return undefined;
    }
  }

  async list<Row>(check: string, call: Promise<Listing<Row>>): Promise<Row[] | undefined> {
    const listing = await this.call(check, call, ({ complete }) => (complete ? null : 'rows are missing'));
    return listing?.rows;
  }
}
