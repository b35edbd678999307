/** The part of saxen that the app uses. The package ships no types. */
declare module 'saxen' {
    export class Parser {
        on(event: 'openTag' | 'closeTag', listener: (name: string) => void): this;
        on(event: 'text' | 'cdata' | 'comment' | 'question', listener: (text: string) => void): this;
        on(event: 'error', listener: (error: Error) => void): this;
        write(xml: string): this;
    }

    /** Replaces XML's predefined entities and leaves any other. It garbles references above U+FFFF. */
    export function decode(text: string): string;
}
