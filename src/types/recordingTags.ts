import type { Doubt } from './search';
import { isSpeechGenre, isSpeechKind } from './speech';

/** Gives a tag's value from the text stored under one key, or null if that text says nothing. */
type Parser<T> = (text: string) => T | null;

export interface RecordingTag<T = string | number | boolean> {
    /** By ID3v2 frame, MP4 item, or the lower-case name of a Vorbis comment, APE item or user-defined text. */
    inFile: Readonly<Record<string, Parser<T>>>;
    /** By the key in an export's entry. */
    inExport: Readonly<Record<string, Parser<T>>>;
    /** What a track without the tag holds. */
    none: null | false;
    /**
     * When two tracks are in doubt:
     * - `differsOnAlbum`: they name the same album or none, and each has a value, and those differ;
     * - `conflicts`: each has a value, and those differ;
     * - `differs`: that, or only one has a value;
     * - `isSet`: either has a value.
     */
    when: 'differsOnAlbum' | 'conflicts' | 'differs' | 'isSet';
    /** What `differsOnAlbum` takes a missing value for. */
    assumed?: number;
    doubt: Doubt;
}

/** "3", "03/12" and "3 of 12" are numbers. Anything else, such as "A1" or "2-03", is kept as text. */
const position: Parser<number | string> = (text) => {
    const number = /^\s*(\d{0,15})(?:\.0)?\s*(?:(?:\/|of)\s*\d*\s*)?$/i.exec(text.slice(0, 100));
    return number ? Number(number[1]) || null : text.trim();
};

const plain: Parser<string> = (text) => text.trim() || null;

const oneOf = <const T>(values: Record<string, T>): Parser<T> => {
    const byText = new Map(Object.entries(values));
    return (text) => byText.get(text.trim().toLowerCase()) ?? null;
};

const flag =
    (isSet: RegExp | ((text: string) => boolean)): Parser<true> =>
    (text) =>
        (isSet instanceof RegExp ? isSet.test(text) : isSet(text)) || null;

const endsWith = (...extensions: string[]) =>
    flag((path) => extensions.includes(path.slice(path.lastIndexOf('.')).trim().toLowerCase()));

const isTrue = oneOf({ true: true });
const advisoryCode = oneOf({ 1: 'explicit', 2: 'clean', 4: 'explicit' });

/**
 * The tags that tell two recordings apart when their title, artist, album and length agree. The readers, the stored
 * rows, the purge's doubts and the lists to delete all go by this table, so a new tag is one row. Add it at the end:
 * stored tracks hold the values in this order.
 */
const TABLE = {
    discNumber: {
        inFile: { TPOS: position, TPA: position, disk: position, disc: position, discnumber: position },
        inExport: { 'Disc Number': position },
        none: null,
        when: 'differsOnAlbum',
        assumed: 1,
        doubt: 'otherTrack',
    },
    trackNumber: {
        inFile: { TRCK: position, TRK: position, trkn: position, track: position, tracknumber: position },
        inExport: { 'Track Number': position },
        none: null,
        when: 'differsOnAlbum',
        doubt: 'otherTrack',
    },
    advisory: {
        inFile: {
            itunesadvisory: advisoryCode,
            rtng: advisoryCode,
            rating: oneOf({ explicit: 'explicit', clean: 'clean' }),
        },
        inExport: { Explicit: oneOf({ true: 'explicit' }), Clean: oneOf({ true: 'clean' }) },
        none: null,
        when: 'conflicts',
        doubt: 'otherAdvisory',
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
        none: false,
        when: 'differs',
        doubt: 'video',
    },
    /** The title or the album comes from ID3v1 and fills its 30 bytes, which no key can say. */
    textMayBeCut: { inFile: {}, inExport: {}, none: false, when: 'isSet', doubt: 'textCut' },
    version: { inFile: { version: plain }, inExport: {}, none: null, when: 'differs', doubt: 'otherVersion' },
    subtitle: {
        inFile: { TIT3: plain, TT3: plain, '©st3': plain, subtitle: plain },
        inExport: {},
        none: null,
        when: 'differs',
        doubt: 'otherVersion',
    },
    /** A voice memo, a podcast or an audiobook. */
    speech: {
        inFile: {
            TCON: flag(isSpeechGenre),
            TCO: flag(isSpeechGenre),
            '©gen': flag(isSpeechGenre),
            genre: flag(isSpeechGenre),
            // ID3v1's number, counted from 1.
            gnre: flag((number) => isSpeechGenre(String(Number(number) - 1))),
            stik: oneOf({ 2: true, 21: true, 23: true }),
            pcst: oneOf({ 1: true }),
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
        none: false,
        when: 'isSet',
        doubt: 'speech',
    },
    /** The recording's own code. */
    isrc: { inFile: { isrc: plain }, inExport: {}, none: null, when: 'conflicts', doubt: 'otherIsrc' },
    /** More than two channels, which a file's own stream says. */
    surround: { inFile: {}, inExport: {}, none: false, when: 'differs', doubt: 'surround' },
} as const satisfies Record<string, RecordingTag>;

export type RecordingTagName = keyof typeof TABLE;

type Parsed<Parsers> = { [Key in keyof Parsers]: Parsers[Key] extends Parser<infer T> ? T : never }[keyof Parsers];

type ValueOf<Tag extends RecordingTag> = Tag['none'] extends false
    ? boolean
    : Parsed<Tag['inFile']> | Parsed<Tag['inExport']> | null;

export type RecordingTags = { [Name in RecordingTagName]: ValueOf<(typeof TABLE)[Name]> };

export type RecordingValue = RecordingTags[RecordingTagName];

export type NamedTag = RecordingTag & { name: RecordingTagName };

export const RECORDING_TAGS: readonly NamedTag[] = (Object.keys(TABLE) as RecordingTagName[]).map((name) => ({
    name,
    ...TABLE[name],
}));

/** Sets every recording tag on `record` itself, since a copy made by spreading is larger and slower to read. */
export const withRecordingTags = <T extends object>(
    record: T,
    valueOf: (tag: NamedTag, index: number) => RecordingValue | undefined,
): T & RecordingTags => {
    const fields = record as Record<RecordingTagName, RecordingValue>;
    for (let index = 0; index < RECORDING_TAGS.length; index++) {
        const tag = RECORDING_TAGS[index];
        fields[tag.name] = valueOf(tag, index) ?? tag.none;
    }
    return record as T & RecordingTags;
};
