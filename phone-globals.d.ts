// App code gets neither Node's types nor the DOM's. These are what Hermes and Expo add to React Native's.
import 'react-native';

declare global {
  class TextEncoder {
    encode(text?: string): Uint8Array<ArrayBuffer>;
  }
  class TextDecoder {
    decode(utf8?: ArrayBuffer | ArrayBufferView): string;
  }
  function atob(base64: string): string;
  function btoa(binary: string): string;
  function queueMicrotask(task: () => void): void;
  function structuredClone<T>(value: T): T;
}
