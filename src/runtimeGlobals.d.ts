// The web globals that Hermes and Expo provide. The DOM library is left out, so that tsc rejects all others.

declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

/** Expo's decoder supports UTF-8 only. */
declare class TextDecoder {
  constructor(label?: 'utf-8', options?: { fatal?: boolean });
  decode(bytes: Uint8Array): string;
}
