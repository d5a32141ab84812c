/** Hermes provides TextEncoder, but its type is only part of TypeScript's DOM library. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
