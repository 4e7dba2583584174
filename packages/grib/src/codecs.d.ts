declare module '@openpgp/seek-bzip' {
  interface Stream {
    readByte: () => number;
    seek: (byteOffset: number) => void;
  }
  const bunzip: {
    Stream: new () => Stream;
    decodeBlock: (input: Stream, bitOffset: number, output: { writeByte: (byte: number) => void }) => void;
  };
  export default bunzip;
}

declare module '@cornerstonejs/codec-openjpeg/decode' {
  export interface OpenJpeg {
    J2KDecoder: new () => {
      getEncodedBuffer(byteCount: number): Uint8Array;
      decode(): void;
      getDecodedBuffer(): Uint8Array;
      delete(): void;
    };
  }
  export default function createOpenJpeg(options: {
    print: (line: string) => void;
    printErr: (line: string) => void;
  }): Promise<OpenJpeg>;
}
