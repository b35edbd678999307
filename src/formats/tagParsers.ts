import type { RecordingTagName, RecordingTags } from '../types/recordingTags';
import { isSpeechGenre, isSpeechKind } from './speech';

/** Gives a tag's value from the text stored under one key, or null if that text says nothing. */
type Parser<T> = (text: string) => T | null;

interface TagParsers<T> {
    /** By ID3v2 frame, MP4 item, or the lower-case name of a Vorbis comment, APE item or user-defined text. */
    inFile: Readonly<Record<string, Parser<T>>>;
    /** By the key in an export's entry. */
    inExport: Readonly<Record<string, Parser<T>>>;
}

/** For a key that a file holds several times, whose texts are joined with semicolons: their different values. */
const valuesIn = <T>(text: string, parse: Parser<T>): T[] =>
    [...new Set(text.split(';').map(parse))].filter((value) => value !== null);

/** "3", "03/12" and "3 of 12" are numbers. Anything else, such as "A1" or "2-03", is kept as text. */
const position: Parser<number | string> = (text) => {
    const number = /^\s*(\d{0,15})(?:\.0)?\s*(?:(?:\/|of)\s*\d*\s*)?$/i.exec(text.slice(0, 100));
    return number ? Number(number[1]) || null : text.trim();
};

/** "1; 01" is one number. */
const positions: Parser<number | string> = (text) => {
    const values = valuesIn(text, position);
    return values.length > 1 ? values.join('; ') : (values[0] ?? null);
};

const isrc: Parser<string> = (text) => /^[A-Z\d]{12}$/.exec(text.replace(/[\s-]/g, '').toUpperCase())?.[0] ?? null;

const isrcs: Parser<string> = (text) => valuesIn(text, isrc).sort().join('; ') || null;

const plain: Parser<string> = (text) => text.trim() || null;

const oneOf = <const T>(values: Record<string, T>): Parser<T> => {
    const byText = new Map(Object.entries(values));
    return (text) => valuesIn(text, (each) => byText.get(each.trim().toLowerCase()) ?? null)[0] ?? null;
};

const flag =
    (isSet: RegExp | ((text: string) => boolean)): Parser<true> =>
    (text) =>
        (isSet instanceof RegExp ? isSet.test(text) : isSet(text)) || null;

const endsWith = (...extensions: string[]) =>
    flag((path) => extensions.includes(path.slice(path.lastIndexOf('.')).trim().toLowerCase()));

const ifTrue =
    <const T>(value: T): Parser<T> =>
    (text) =>
        text.trim().toLowerCase() === 'true' ? value : null;

const isTrue = ifTrue(true);
const isPodcast = oneOf({ 1: true });
const advisoryCode = oneOf({ 1: 'explicit', 2: 'clean', 4: 'explicit' });

/** How each recording tag is read from a file's tags, and from an export's entry. */
export const TAG_PARSERS: { [Name in RecordingTagName]: TagParsers<RecordingTags[Name]> } = {
    discNumber: {
        inFile: { TPOS: positions, TPA: positions, disk: positions, disc: positions, discnumber: positions },
        inExport: { 'Disc Number': position },
    },
    trackNumber: {
        inFile: { TRCK: positions, TRK: positions, trkn: positions, track: positions, tracknumber: positions },
        inExport: { 'Track Number': position },
    },
    advisory: {
        inFile: {
            itunesadvisory: advisoryCode,
            rtng: advisoryCode,
            rating: oneOf({ explicit: 'explicit', clean: 'clean' }),
        },
        inExport: { Explicit: ifTrue('explicit'), Clean: ifTrue('clean') },
    },
    video: {
        // A file's own streams say whether it is one.
        inFile: {},
        inExport: {
            'Has Video': isTrue,
            'Music Video': isTrue,
            Movie: isTrue,
            'TV Show': isTrue,
            Kind: flag(/v[ií]d[eé]o|ビデオ/i),
            Location: endsWith('.m4v'),
        },
    },
    // The length of an ID3v1 field says this, which no key can.
    textMayBeCut: { inFile: {}, inExport: {} },
    version: { inFile: { version: plain }, inExport: {} },
    subtitle: { inFile: { TIT3: plain, TT3: plain, '©st3': plain, subtitle: plain }, inExport: {} },
    speech: {
        inFile: {
            TCON: flag(isSpeechGenre),
            TCO: flag(isSpeechGenre),
            '©gen': flag(isSpeechGenre),
            genre: flag(isSpeechGenre),
            // ID3v1's number, counted from 1.
            gnre: flag((number) => isSpeechGenre(String(Number(number) - 1))),
            stik: oneOf({ 2: true, 21: true, 23: true }),
            PCST: isPodcast,
            PCS: isPodcast,
            pcst: isPodcast,
            '©too': flag(/^com\.apple\.VoiceMemos/),
        },
        inExport: {
            Podcast: isTrue,
            Audiobook: isTrue,
            iTunesU: isTrue,
            'Voice Memo': isTrue,
            Genre: flag(isSpeechGenre),
            Kind: flag(isSpeechKind),
            Location: endsWith('.m4b', '.aa', '.aax'),
        },
    },
    isrc: { inFile: { TSRC: isrcs, TRC: isrcs, isrc: isrcs }, inExport: {} },
    // A file's own streams say this.
    surround: { inFile: {}, inExport: {} },
};
