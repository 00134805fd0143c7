import type { Org } from './org.types';

/** Role names are free text, so only a certain "read only" counts. Otherwise Apple's 403 decides. */
export function isReadOnly({ roles }: Pick<Org, 'roles'>): boolean {
  return roles.length > 0 && roles.every((role) => /read[\s_-]?only/i.test(role));
}
