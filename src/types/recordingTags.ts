import type { Doubt } from './reasons';

/** The tags that tell two recordings apart when their title, artist, album and length agree. */
export interface RecordingTags {
    /** Text where it is not a plain number, such as "A1". */
    discNumber: number | string | null;
    trackNumber: number | string | null;
    advisory: 'explicit' | 'clean' | null;
    video: boolean;
    /** The title or the album comes from ID3v1 and fills its 30 bytes. */
    textMayBeCut: boolean;
    version: string | null;
    subtitle: string | null;
    /** A voice memo, a podcast or an audiobook. */
    speech: boolean;
    /** The recording's own code, in capitals and without hyphens. */
    isrc: string | null;
    /** More than two channels. */
    surround: boolean;
}

export type RecordingTagName = keyof RecordingTags;

export type RecordingValue = RecordingTags[RecordingTagName];

interface DoubtRule {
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

/**
 * The stored rows, the purge's doubts and the lists to delete all go by this table. Add a new tag at the end: stored
 * tracks hold the values in this order. `formats/tagParsers.ts` says how each is read.
 */
const TABLE: Record<RecordingTagName, DoubtRule> = {
    discNumber: { none: null, when: 'differsOnAlbum', assumed: 1, doubt: 'otherTrack' },
    trackNumber: { none: null, when: 'differsOnAlbum', doubt: 'otherTrack' },
    advisory: { none: null, when: 'conflicts', doubt: 'otherAdvisory' },
    video: { none: false, when: 'differs', doubt: 'video' },
    textMayBeCut: { none: false, when: 'isSet', doubt: 'textCut' },
    version: { none: null, when: 'differs', doubt: 'otherVersion' },
    subtitle: { none: null, when: 'differs', doubt: 'otherVersion' },
    speech: { none: false, when: 'isSet', doubt: 'speech' },
    isrc: { none: null, when: 'conflicts', doubt: 'otherIsrc' },
    surround: { none: false, when: 'differs', doubt: 'surround' },
};

export type NamedTag = DoubtRule & { name: RecordingTagName };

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
