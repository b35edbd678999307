import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Parser } from 'saxen';
import { LIMITS, notAnExport, notUtf8, valueTooLong } from './refusals';
import { decodeText, NEEDS_DECODING } from './xmlText';

/** A value's text, `true` and `false` included. Null if its bytes are not UTF-8. */
export type PlistValue = string | null;

/** Receives the contents of one dictionary or array. In an array every key is empty. */
export interface PlistVisitor {
    /** The keys whose values go to `value`. */
    keys: { has(key: string): boolean };
    value?(key: string, value: PlistValue): void;
    /** Gives the visitor for a dictionary or array inside this one, or nothing to pass over it. */
    child?(key: string, tag: string): PlistVisitor | undefined;
    close?(): void;
}

export interface PlistScanner {
    write(bytes: Uint8Array): void;
    end(): void;
}

export const NO_KEYS: ReadonlySet<string> = new Set();

const PASS_OVER: PlistVisitor = { keys: NO_KEYS };

/** The first byte that is neither white space nor part of a byte order mark. */
const FIRST_BYTE = /[^ \t\r\n\xef\xbb\xbf]/;
const OTHER_ENCODING = /^<\?xml\s.*\bencoding\s*=\s*["'](?!utf-?8["'])/is;

/** Room for the markup around a value of the greatest length allowed. */
const MARKUP_BYTES = 64;

/**
 * Streams a property list to the visitor of its top dictionary, refusing XML that is ill-formed or past a limit.
 * What a DOCTYPE declares is passed over, so its entities stay as they are written and nothing is fetched.
 *
 * Markup is ASCII, so it is parsed one character to a byte and only wanted values are decoded. That confines a stray
 * byte to its value, and tells it from a U+FFFD that a tag really holds.
 *
 * The listeners run some 250 times a track, so their state is in local variables, which an interpreter reads fastest.
 */
export const createPlistScanner = (top: PlistVisitor): PlistScanner => {
    let phase: 'blank' | 'prolog' | 'root' | 'end' = 'blank';
    let declaresOtherEncoding = false;
    const outerVisitors: PlistVisitor[] = [];
    let visitor = PASS_OVER;
    let key = '';
    /** The open key or value element, or empty between them. */
    let leaf = '';
    let wanted = false;
    /** The wanted element's raw content so far. */
    let raw = '';
    let contentBytes = 0;
    /** Grows by whole chunks. It bounds an unfinished token, which the parser holds without telling. */
    let bytesWithoutTag = 0;
    let unparsed = '';

    const enter = (inner: PlistVisitor): void => {
        outerVisitors.push(visitor);
        visitor = inner;
        key = leaf = '';
    };

    const enterRoot = (tag: string): void => {
        if (phase === 'end') throw notAnExport('More XML follows the end of the library.');
        if (tag !== 'plist') throw notAnExport('It is not a property list in UTF-8 XML.');
        phase = 'root';
        enter({ keys: NO_KEYS, child: (_, inner) => (inner === 'dict' ? top : undefined) });
    };

    const leave = (): void => {
        visitor.close?.();
        visitor = outerVisitors.pop() ?? PASS_OVER;
        key = '';
        if (outerVisitors.length === 0) phase = 'end';
    };

    const giveValue = (tag: string): void => {
        let value: PlistValue = raw;
        if (raw === '') value = tag === 'true' || tag === 'false' ? tag : '';
        else if (NEEDS_DECODING.test(raw)) value = decodeText(raw);
        if (value === null && declaresOtherEncoding) throw notUtf8();
        visitor.value?.(key, value);
    };

    const onOpenTag = (tag: string): void => {
        contentBytes = bytesWithoutTag = 0;
        if (leaf) {
            if (wanted) throw notAnExport(`Its XML is damaged: <${leaf.slice(0, 20)}> is not closed.`);
            enter(PASS_OVER);
        }
        const depth = outerVisitors.length;
        if (depth === 0) return enterRoot(tag);
        if (depth >= LIMITS.depth) throw notAnExport('It is nested more than 32 levels deep.');
        if (tag === 'key') wanted = true;
        else if (tag === 'dict' || tag === 'array') return enter(visitor.child?.(key, tag) ?? PASS_OVER);
        else wanted = visitor.keys.has(key);
        leaf = tag;
    };

    const onCloseTag = (tag: string): void => {
        contentBytes = bytesWithoutTag = 0;
        if (!leaf) return leave();
        if (tag === 'key') {
            key = raw.includes('&') ? (decodeText(raw) ?? '') : raw;
        } else {
            if (wanted) giveValue(tag);
            key = '';
        }
        leaf = raw = '';
        wanted = false;
    };

    const onText = (text: string): void => {
        if ((contentBytes += text.length) > LIMITS.valueBytes) throw valueTooLong();
        if (wanted) raw += text;
    };

    const parser = new Parser()
        .on('openTag', onOpenTag)
        .on('closeTag', onCloseTag)
        .on('text', onText)
        .on('cdata', (text) => {
            const before = raw;
            onText(text);
            if (wanted) raw = before + text.replaceAll('&', '&amp;');
        })
        .on('comment', (text) => {
            if (text.length > LIMITS.valueBytes) throw valueTooLong();
        })
        .on('question', (text) => {
            if (phase === 'prolog') declaresOtherEncoding ||= OTHER_ENCODING.test(text.slice(0, 200));
        })
        .on('error', ({ message }) => {
            if (phase === 'prolog') throw notAnExport('It is not a property list in UTF-8 XML.');
            const fault = message.includes('nodeName') ? 'a < starts no tag' : 'a closing tag is out of place';
            throw notAnExport(`Its XML is damaged: ${fault}.`);
        });

    const checkStart = (chunk: string): void => {
        const first = FIRST_BYTE.exec(chunk)?.[0];
        if (first === '<') phase = 'prolog';
        else if (first) throw first === '\0' || first > '\x7f' ? notUtf8() : notAnExport('It is not XML.');
    };

    return {
        write(bytes) {
            const chunk = latin1toString(bytes);
            if (phase === 'blank') checkStart(chunk);
            bytesWithoutTag += chunk.length;
            unparsed += chunk;
            // The parser goes over an unfinished token again at each write, so wait until one can have ended.
            if (chunk.includes('>')) {
                parser.write(unparsed);
                unparsed = '';
            }
            if (bytesWithoutTag > LIMITS.valueBytes + MARKUP_BYTES) throw valueTooLong();
        },
        end() {
            if (phase !== 'end')
                throw notAnExport(phase === 'blank' ? 'It is empty.' : 'It is cut off before its end.');
        },
    };
};
