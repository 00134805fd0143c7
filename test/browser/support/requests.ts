import type { StandIn } from '../../../dev/stand-in/standIn';

/** Matches a change to one campaign or ad group. */
export const PUT = { method: 'PUT' };

export const ANY_WRITE = { where: ({ isWrite }: { isWrite: boolean }) => isWrite };

export const writes = (standIn: StandIn) => standIn.requests.filter(ANY_WRITE.where);
export const writtenBodies = (standIn: StandIn) => writes(standIn).map(({ body }) => body);
