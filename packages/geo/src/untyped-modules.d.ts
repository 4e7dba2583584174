declare module 'saxen' {
  export class Parser {
    on(event: 'openTag', listener: (name: string, getAttributes: () => Partial<Record<string, string>>) => void): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    /** The line of the context is zero-based. */
    on(event: 'error', listener: (error: Error, getContext: () => { line: number }) => void): this;
    parse(xml: string): void;
  }
  export function decode(text: string): string;
}

declare module 'magvar' {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  export function magvar(lat: number, lon: number, altitudeKm: number, date: Date): number;
}
