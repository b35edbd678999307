import type { FileTags } from '../../types/track';

export type TagField = 'title' | 'artist' | 'album' | 'disc' | 'track' | 'advisory';

/** The values that one tag, such as a file's ID3v2 tag or its APE tag, has for each field. */
export type Tag = Partial<Record<TagField, Set<string>>> & { titleMayBeCut?: boolean };

const FIELD_KEYS = new Map<string, TagField>([
    ['title', 'title'],
    ['artist', 'artist'],
    ['album', 'album'],
    ['disc', 'disc'],
    ['discnumber', 'disc'],
    ['track', 'track'],
    ['tracknumber', 'track'],
    ['itunesadvisory', 'advisory'],
]);
export const LONGEST_KEY = Math.max(...[...FIELD_KEYS.keys()].map((key) => key.length));

const ADVISORIES: Partial<Record<number, FileTags['advisory']>> = { 1: 'explicit', 2: 'clean', 4: 'explicit' };

/** For Vorbis comments and APE, whose keys are words in any case. */
export const fieldNamed = (key: string): TagField | undefined => FIELD_KEYS.get(key.toLowerCase());

/** For the user-defined items of ID3v2 and MP4, where the advisory is the only field that is read. */
export const isAdvisoryKey = (key: string): boolean => fieldNamed(key) === 'advisory';

/** Adds the values in `text`, which NUL separates, but for blank and repeated ones. */
export const addValues = (tag: Tag, field: TagField, text: string): void => {
    for (const part of text.split('\0')) {
        if (part.trim()) (tag[field] ??= new Set()).add(part.replace(/^\uFEFF/, ''));
    }
};

/** Reads "3", "03", "3/12" and "3 of 12". */
const parseNumber = (text: string): number => Number(/^\s*(\d{1,9})\s*(?:$|\/|of\b)/.exec(text)?.[1] ?? 0);

/** Takes each field from the first of `tags` that has a usable value for it. */
export const mergeTags = (tags: Tag[]) => {
    const bestFor = (field: TagField) => tags.find((tag) => tag[field]);
    const text = (field: TagField) => [...(bestFor(field)?.[field] ?? [])].join('; ');
    const number = (field: TagField) =>
        tags
            .flatMap((tag) => [...(tag[field] ?? [])])
            .map(parseNumber)
            .find((value) => value > 0) ?? null;
    return {
        title: text('title'),
        artist: text('artist'),
        album: text('album'),
        discNumber: number('disc'),
        trackNumber: number('track'),
        advisory: ADVISORIES[number('advisory') ?? 0] ?? null,
        titleMayBeCut: bestFor('title')?.titleMayBeCut ?? false,
    };
};
