import { withRecordingTags, type NamedTag } from '../../types/recordingTags';
import type { TextField } from '../../types/search';
import { NAMED_RATING, RATING_KEYS, starsIn } from '../stars';
import { TAG_PARSERS } from '../tagParsers';

/** An ID3v2 frame's id, an MP4 item's type, or the name of any other item in lower case. */
export type TagField = string;

/** One of a file's tags, such as its ID3v2 tag or its APE tag. */
export interface Tag {
    values?: Map<TagField, Set<string>>;
    /** The fields that fill all the room that this kind of tag has for them. */
    filled?: TextField[];
}

const TEXT_KEYS: Record<TextField, TagField[]> = {
    title: ['title', 'TIT2', 'TT2', '©nam'],
    artist: ['artist', 'TPE1', 'TP1', '©ART'],
    album: ['album', 'TALB', 'TAL', '©alb'],
};
const OTHER_KEYS = new Set([
    ...Object.values(TAG_PARSERS).flatMap(({ inFile }) => Object.keys(inFile)),
    ...RATING_KEYS,
]);
const KEYS = new Set([...Object.values(TEXT_KEYS).flat(), ...OTHER_KEYS]);

/** A rating's key can end in an email address. */
export const LONGEST_KEY = 128;

export const isWanted = (field: TagField): boolean => KEYS.has(field);

/** For Vorbis comments and APE, whose keys are words in any case. */
export const fieldNamed = (key: string): TagField | undefined => {
    const name = key.toLowerCase();
    return name.startsWith(NAMED_RATING) ? NAMED_RATING : [name].find(isWanted);
};

/** For the user-defined items of ID3v2 and MP4, which never give the title, artist or album. */
export const userFieldNamed = (key: string): TagField | undefined =>
    [fieldNamed(key)].find((field) => field && OTHER_KEYS.has(field));

/** Adds the values in `text`, which NUL separates, but for blank and repeated ones. */
export const addValues = (tag: Tag, field: TagField, text: string): void => {
    const values = (tag.values ??= new Map<TagField, Set<string>>());
    for (const part of text.split('\0')) {
        if (part.trim()) values.set(field, (values.get(field) ?? new Set<string>()).add(part.replace(/^\uFEFF/, '')));
    }
};

const joined = ({ values }: Tag, field: TagField): string => [...(values?.get(field) ?? [])].join('; ');

const textIn = (tag: Tag, field: TextField): string =>
    TEXT_KEYS[field].map((key) => joined(tag, key)).find(Boolean) ?? '';

const mostStars = (tags: Tag[]): number => {
    let stars = 0;
    for (const { values } of tags) {
        for (const key of RATING_KEYS)
            values?.get(key)?.forEach((text) => (stars = Math.max(stars, starsIn(key, text))));
    }
    return stars;
};

/** Takes each field from the first of `tags` that has a usable value for it, and the highest rating of them all. */
export const mergeTags = (tags: Tag[]) => {
    const bestFor = (field: TextField): Tag => tags.find((tag) => textIn(tag, field)) ?? {};
    const text = (field: TextField) => textIn(bestFor(field), field);
    const isFilled = (field: TextField) => bestFor(field).filled?.includes(field) ?? false;
    const valueOf = ({ name }: NamedTag) => {
        const { inFile } = TAG_PARSERS[name];
        return tags
            .flatMap((tag) => Object.keys(inFile).map((key) => tag.values?.has(key) && inFile[key](joined(tag, key))))
            .find(Boolean);
    };
    return {
        ...withRecordingTags({ title: text('title'), artist: text('artist'), album: text('album') }, valueOf),
        textMayBeCut: isFilled('title') || isFilled('album'),
        stars: mostStars(tags),
    };
};
