import {read, stat} from '@dr.pogodin/react-native-fs';

// Hermes has both, but React Native's types leave them out.
declare function atob(base64: string): string;
declare const TextDecoder: new () => {
  decode(bytes?: Uint8Array, options?: {stream: boolean}): string;
};

const PIECE_BYTES = 512 * 1024;

function bytesOf(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/**
 * `readFile` holds the file several times over in Android's heap, then decodes
 * it through an array with one entry per character. Reading pieces as UTF-8
 * would break the characters that straddle them, hence the streaming decoder.
 */
export async function readLargeText(path: string): Promise<string> {
  const {size} = await stat(path);
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  for (let position = 0; position < size; position += PIECE_BYTES) {
    const base64 = await read(path, PIECE_BYTES, position, 'base64');
    pieces.push(decoder.decode(bytesOf(base64), {stream: true}));
  }
  return [...pieces, decoder.decode()].join('');
}
