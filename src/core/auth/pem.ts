import { asPlainText } from './pastedText';

export interface PemBlock {
  /** Such as "EC PRIVATE KEY". Empty for base64 that came with no BEGIN or END line. */
  label: string;
  base64: string;
}

// Found by its words, because keyboards and editors merge the dashes.
const BOUNDARY = /(BEGIN|END)\s+((?:[A-Z0-9]+\s+){0,3}?(?:KEY|PARAMETERS|CERTIFICATE))/i;

function base64Within(text: string): string {
  return text.replace(/[^A-Za-z0-9+/]/g, '');
}

/** The blocks of a PEM file, however its lines were joined, escaped or quoted on the way here. */
export function findPemBlocks(text: string): PemBlock[] {
  const [lead = '', ...parts] = asPlainText(text).split(BOUNDARY);
  if (parts.length === 0) return [{ label: '', base64: base64Within(lead) }];

  const blocks: PemBlock[] = [];
  for (let index = 0; index < parts.length; index += 3) {
    const [edge = '', words = '', following = ''] = parts.slice(index, index + 3);
    const label = words.toUpperCase().replace(/\s+/g, ' ');
    if (edge.toUpperCase() === 'BEGIN') blocks.push({ label, base64: base64Within(following) });
    else if (index === 0) blocks.push({ label, base64: base64Within(lead) });
  }
  return blocks;
}

/** Throws when the text stops partway through a byte. */
export function bytesOf({ base64 }: PemBlock): Uint8Array {
  const padded = base64.padEnd(Math.ceil(base64.length / 4) * 4, '=');
  return Uint8Array.from(atob(padded), (character) => character.charCodeAt(0));
}

export function writePem(label: string, bytes: Uint8Array): string {
  const lines = btoa(String.fromCharCode(...bytes)).match(/.{1,64}/g) ?? [];
  return [`-----BEGIN ${label}-----`, ...lines, `-----END ${label}-----`, ''].join('\n');
}
