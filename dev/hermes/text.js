import { TextDecoder } from 'expo/src/winter/TextDecoder';

class TextEncoder {
  encode(text = '') {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

Object.assign(globalThis, { TextDecoder, TextEncoder });
