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
