import type { CredentialIds } from './credentials.types';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const SEPARATOR = '[^a-z0-9]';
const LABELLED_ID = new RegExp(
  `(client|team|key)[\\s_-]{0,3}id${SEPARATOR}*(searchads\\.)?(${UUID})(?![0-9])`,
  'gi',
);

/**
 * The labelled ids in text copied from Apple's API page, or from a note or config file made of it.
 * An id that is given twice with different values is left out, rather than guessed.
 */
export function parsePastedIds(text: string): Partial<CredentialIds> {
  const plain = text
    .replace(/\\+[nrt]/g, '\n')
    .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');

  const found = Array.from(plain.matchAll(LABELLED_ID), ([, label = '', prefix, uuid = '']) => ({
    name: `${label.toLowerCase()}Id`,
    id: `${prefix ? 'SEARCHADS.' : ''}${uuid.toLowerCase()}`,
  }));
  const certain = found.filter(({ name, id }) =>
    found.every((other) => other.name !== name || other.id === id),
  );
  return Object.fromEntries(certain.map(({ name, id }) => [name, id]));
}
