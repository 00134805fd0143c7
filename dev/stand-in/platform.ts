import { type Clock, dateTime } from './clock';
import type { Fault } from './http/faults';
import { errorReply, htmlReply, Refusal, type Reply, unlessRefused } from './http/reply';
import type { LoggedRequest } from './http/requestLog';
import { Logins } from './logins';
import { accountDetail, loginRoutes } from './routes/accounts';
import { adGroupRoutes } from './routes/adGroups';
import { adRoutes } from './routes/ads';
import { appRoutes } from './routes/apps';
import { campaignRoutes } from './routes/campaigns';
import { keywordRoutes } from './routes/keywords';
import { negativeRoutes } from './routes/negatives';
import { reportRoutes } from './routes/reports';
import type { Routes } from './routes/route';
import { Directory } from './state/directory';
import { Ledger } from './state/ledger';
import type { Profile } from './state/model';
import { ServingStates } from './state/serving';

const ROUTES: Routes = {
  ...campaignRoutes,
  ...adGroupRoutes,
  ...keywordRoutes,
  ...negativeRoutes,
  ...reportRoutes,
  ...appRoutes,
  ...adRoutes,
};

const DEFAULT_LAG_MS = 60_000;

/** Apple's side of a request: who is asking, whether they may, and which route answers. */
export class Platform {
  readonly logins: Logins;
  readonly directory: Directory;
  private readonly ledger: Ledger;

  constructor(clock: Clock) {
    this.logins = new Logins(clock);
    this.ledger = new Ledger(clock);
    this.directory = new Directory(this.ledger);
  }

  /** Checks the token now, and gives the rest of the work, which a fault may put off. */
  accept(request: LoggedRequest, authorization?: string, fault?: Fault): () => Reply {
    if (request.method === 'POST' && request.path === '/auth/oauth2/token') {
      return () => this.logins.issueToken(request.body);
    }
    const login = this.logins.authenticate(authorization);
    if (!login)
      return () =>
        errorReply(401, { code: 'UNAUTHORIZED', message: 'The access token is invalid or has expired.' });
    const profiles = this.directory.profiles().filter(({ id }) => login.accountIds?.includes(id) ?? true);
    return () =>
      unlessRefused(
        () => this.dispatch(request, profiles, fault),
        ({ status, problem }) => errorReply(status, problem),
      );
  }

  private dispatch(request: LoggedRequest, profiles: Profile[], fault?: Fault): Reply {
    const route = `${request.method} ${request.path.replace(/^\/v1/, '').replace(/\/\d+$/, '/{id}')}`;
    const loginRoute = loginRoutes[route];
    if (loginRoute) return { status: 200, body: loginRoute(profiles) };

    const id = Number(request.path.split('/').at(-1));
    const profile = profiles.find((candidate) => candidate.id === request.accountId);
    permit(profile, 'X-AP-Context must name an ad account that this user can access.');
    if (route === 'GET /ad-accounts/{id}') {
      permit(id === profile.id, 'X-AP-Context must name the ad account that is asked for.');
      return { status: 200, body: accountDetail(profile) };
    }

    const handler = ROUTES[route];
    if (!handler) return htmlReply();
    permit(
      profile.productFeatures.includes('APPSTORE_APP_MANUAL'),
      'This ad account has no App Store Advanced campaigns.',
    );
    const readOnly = profile.roles.length > 0 && profile.roles.every((role) => /read only/i.test(role));
    permit(!(request.isWrite && readOnly), 'This role cannot make changes.');

    const account = this.directory.open(profile.id);
    const lags = fault?.type === 'stale' && !request.isWrite;
    const asOf = lags ? dateTime(this.ledger.clock.now() - (fault.ms ?? DEFAULT_LAG_MS)) : undefined;
    const { result, wrote } = this.ledger.during({ asOf, frozen: fault?.type === 'ignored' }, () =>
      handler({
        account,
        serving: new ServingStates(account),
        id,
        body: request.body,
        query: request.query,
        fault,
      }),
    );
    request.applied = wrote;
    return { status: 200, body: result };
  }
}

function permit(allowed: unknown, message: string): asserts allowed {
  if (!allowed) throw new Refusal(403, 'FORBIDDEN', message);
}
