import type { CredentialIds, Credentials } from '@/core/auth/credentials.types';
import { parsePastedIds } from '@/core/auth/pastedIds';
import { parsePrivateKey } from '@/core/auth/privateKey';
import type { Parsed } from '@/core/text/parsed.types';

export const ID_FIELDS = ['clientId', 'teamId', 'keyId'] as const;

export const ID_LABELS: Record<keyof CredentialIds, string> = {
  clientId: 'Client ID',
  teamId: 'Team ID',
  keyId: 'Key ID',
};

const LONGEST_ID = 100;
const PREFIX = 'SEARCHADS.';
const APPLE_ID = /(?:searchads\.)?[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
/** The shape of App Store Connect's key ids, and of a developer account's team id. */
const DEVELOPER_ID = /^[a-z0-9]{10}$/i;

export interface CredentialsDraft extends CredentialIds {
  /** What the key box shows. It empties once the key has been read, so that the key leaves the screen. */
  keyText: string;
  key: Parsed<{ pem: string; fingerprint: string }> | null;
}

export type DraftProblems = Partial<Record<keyof CredentialIds | 'key', string>>;

export const EMPTY_DRAFT: CredentialsDraft = { clientId: '', teamId: '', keyId: '', keyText: '', key: null };

/** Whatever in the text is shaped like an id, in the letter case that Apple gives it. */
function idsIn(text: string): string[] {
  return (text.match(APPLE_ID) ?? []).map((id) => id.toLowerCase().replace(PREFIX.toLowerCase(), PREFIX));
}

/** Three ids without labels are taken in the order of Apple's page, if their shapes agree with that. */
function pastedIds(text: string): Partial<CredentialIds> {
  const labelled = parsePastedIds(text);
  const [clientId, teamId, keyId, fourth] = idsIn(text);
  if (Object.keys(labelled).length > 0 || !clientId || !teamId || !keyId || fourth) return labelled;
  const inOrder = clientId.startsWith(PREFIX) && teamId.startsWith(PREFIX) && !keyId.startsWith(PREFIX);
  return inOrder ? { clientId, teamId, keyId } : {};
}

/** The block that Apple's page shows fills every id that it names, whichever box it is pasted into. */
export function enterId(draft: CredentialsDraft, field: keyof CredentialIds, text: string): CredentialsDraft {
  const pasted = pastedIds(text);
  return Object.keys(pasted).length > 0 ? { ...draft, ...pasted } : { ...draft, [field]: text };
}

/** People keep the ids and the key in one note, so this box takes either or both. */
export function enterKey(draft: CredentialsDraft, text: string): CredentialsDraft {
  // Only another paste replaces a key. A stray keystroke must not drop it.
  if (draft.key?.value && text.trim().length <= 1) return draft;
  if (text.trim() === '') return { ...draft, keyText: text, key: null };

  const key = parsePrivateKey(text);
  const pasted = pastedIds(text);
  const idsOnly = key.problem && Object.keys(pasted).length > 0 && !text.includes('BEGIN');
  if (idsOnly) return { ...draft, ...pasted };
  return { ...draft, ...pasted, key, keyText: key.value ? '' : text };
}

function parseId(draft: CredentialsDraft, field: keyof CredentialIds): Parsed<string> {
  const label = ID_LABELS[field];
  // Notes and mail add invisible marks, quotes and long dashes to what passes through them.
  const value = draft[field]
    .replace(/[\u200B-\u200F\u2060"'\u2018\u2019\u201C\u201D]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .trim();
  if (value === '') return { problem: `Enter the ${label}.` };
  const ids = idsIn(value);
  if (ids.length > 1) return { problem: `This box holds ${ids.length} IDs. Leave only the ${label} in it.` };
  if (value.length > LONGEST_ID) return { problem: `A ${label} has at most ${LONGEST_ID} characters.` };
  if (/[^\w.-]/.test(value)) return { problem: `A ${label} has only letters, digits, dots and dashes.` };
  return { value: ids.find((id) => id.length === value.length) ?? value };
}

export function checkDraft(draft: CredentialsDraft): { credentials?: Credentials; problems: DraftProblems } {
  const clientId = parseId(draft, 'clientId');
  const teamId = parseId(draft, 'teamId');
  const keyId = parseId(draft, 'keyId');
  const key = draft.key ?? { value: undefined, problem: 'Paste the private key.' };

  if (clientId.value && teamId.value && keyId.value && key.value) {
    const ids = { clientId: clientId.value, teamId: teamId.value, keyId: keyId.value };
    return { credentials: { ...ids, privateKeyPem: key.value.pem }, problems: {} };
  }
  return {
    problems: { clientId: clientId.problem, teamId: teamId.problem, keyId: keyId.problem, key: key.problem },
  };
}

/** What the shapes of refused ids suggest. Apple promises no shape, so this never stops them being sent. */
export function likelyCause(ids: CredentialIds): string | undefined {
  if (ID_FIELDS.some((field) => DEVELOPER_ID.test(ids[field]))) {
    return 'These look like App Store Connect IDs, which do not work here. Use those in Apple Ads, under Account Settings › API.';
  }
  const bare = (['teamId', 'clientId'] as const).find((field) => !ids[field].startsWith(PREFIX));
  if (!ids.keyId.startsWith(PREFIX))
    return bare && `A ${ID_LABELS[bare]} usually starts with SEARCHADS, and this one does not.`;
  return bare
    ? `The ${ID_LABELS[bare]} and the Key ID look swapped.`
    : 'A Key ID does not usually start with SEARCHADS, as this one does.';
}
