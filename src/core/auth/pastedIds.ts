import type { CredentialIds } from './credentials.types';
import { asPlainText } from './pastedText';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const SEPARATOR = '[^a-z0-9]';
const LABELLED_ID = new RegExp(
  `(client|team|key)[\\s_-]{0,3}id${SEPARATOR}*(searchads\\.)?(${UUID})(?![0-9])`,
  'g',
);

/**
 * The labelled ids in text copied from Apple's API page, or from a note or config file made of it.
 * An id that is given twice with different values is left out, rather than guessed.
 */
export function parsePastedIds(text: string): Partial<CredentialIds> {
  const ids = new Map<string, string | null>();
  for (const [, label = '', prefix, uuid = ''] of asPlainText(text).toLowerCase().matchAll(LABELLED_ID)) {
    const name = `${label}Id`;
    const id = prefix ? `SEARCHADS.${uuid}` : uuid;
    ids.set(name, ids.has(name) && ids.get(name) !== id ? null : id);
  }
  return Object.fromEntries([...ids].filter(([, id]) => id !== null));
}
