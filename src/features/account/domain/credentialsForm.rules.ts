import type { CredentialIds, Credentials } from '@/core/auth/credentials.types';
import { parsePastedIds } from '@/core/auth/pastedIds';
import { parsePrivateKey } from '@/core/auth/privateKey';
import type { Parsed } from '@/features/ads/domain/input.types';

export const ID_FIELDS = ['clientId', 'teamId', 'keyId'] as const;

export const ID_LABELS: Record<keyof CredentialIds, string> = {
  clientId: 'Client ID',
  teamId: 'Team ID',
  keyId: 'Key ID',
};

const LONGEST_ID = 100;

export interface CredentialsDraft extends CredentialIds {
  /** What the key box shows. It empties once the key has been read, so that the key leaves the screen. */
  keyText: string;
  key: Parsed<{ pem: string; fingerprint: string }> | null;
}

export type DraftProblems = Partial<Record<keyof CredentialIds | 'key', string>>;

export const EMPTY_DRAFT: CredentialsDraft = { clientId: '', teamId: '', keyId: '', keyText: '', key: null };

/** The block that Apple's page shows fills every id that it names, whichever box it is pasted into. */
export function enterId(draft: CredentialsDraft, field: keyof CredentialIds, text: string): CredentialsDraft {
  const pasted = parsePastedIds(text);
  return Object.keys(pasted).length > 0 ? { ...draft, ...pasted } : { ...draft, [field]: text };
}

/** People keep the ids and the key in one note, so this box takes either or both. */
export function enterKey(draft: CredentialsDraft, text: string): CredentialsDraft {
  // Only another paste replaces a key. A stray keystroke must not drop it.
  if (draft.key?.value && text.trim().length <= 1) return draft;
  if (text.trim() === '') return { ...draft, keyText: text, key: null };

  const key = parsePrivateKey(text);
  const pasted = parsePastedIds(text);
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
  if (value.length > LONGEST_ID) return { problem: `A ${label} has at most ${LONGEST_ID} characters.` };
  if (/[^\w.-]/.test(value)) return { problem: `A ${label} has only letters, digits, dots and dashes.` };
  return { value };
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
