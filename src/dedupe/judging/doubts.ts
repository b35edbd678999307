import { splitExtension } from '../../formats/fileNames';
import type { Doubt } from '../../types/reasons';
import { RECORDING_TAGS, type NamedTag, type RecordingValue } from '../../types/recordingTags';
import type { Track } from '../../types/track';
import { memoize } from '../../utils/collections';
import { caselessKey, sameText } from '../matching/matchText';
import { fileNameOf } from '../trackKinds';
import { isUnnamedTrack } from './standIns';

const areEqual = (a: RecordingValue, b: RecordingValue): boolean =>
    a === b || (typeof a === 'string' && typeof b === 'string' && sameText(a, b));

const conflict = (a: RecordingValue, b: RecordingValue): boolean => !!a && !!b && !areEqual(a, b);

const valueOf = (track: Track, { name, assumed }: NamedTag): RecordingValue => track[name] ?? assumed ?? null;

const COPY_NUMBER = / (?:\d{1,2}|\(\d{1,2}\))$/;

/** Two entries of an export that are one download: "Episode.mp3" and "Episode 2.mp3", of one size and length. */
const areOneDownload = (a: Track, b: Track): boolean => {
    if (a.source !== 'export' || b.source !== 'export' || !a.filePath || !b.filePath) return false;
    if (!a.sizeBytes || a.sizeBytes !== b.sizeBytes || a.durationMs !== b.durationMs) return false;
    const [[stemA, typeA], [stemB, typeB]] = [a, b].map((track) => splitExtension(caselessKey(fileNameOf(track))));
    const isCopy =
        stemA === stemB || stemA.replace(COPY_NUMBER, '') === stemB || stemB.replace(COPY_NUMBER, '') === stemA;
    return isCopy && typeA === typeB;
};

const raisesDoubt = (tag: NamedTag, a: Track, b: Track): boolean => {
    switch (tag.when) {
        case 'isSet':
            return tag.doubt !== 'speech' || !areOneDownload(a, b);
        case 'differs':
            return !areEqual(a[tag.name], b[tag.name]);
        default:
            return (
                conflict(valueOf(a, tag), valueOf(b, tag)) && (tag.when === 'conflicts' || sameText(a.album, b.album))
            );
    }
};

/** The tags by which two tracks may be two recordings. */
export const tagsInDoubt = (a: Track, b: Track): NamedTag[] => {
    const tags: NamedTag[] = [];
    for (let index = 0; index < RECORDING_TAGS.length; index++) {
        const tag = RECORDING_TAGS[index];
        const value = a[tag.name];
        if ((value !== b[tag.name] || (value && tag.when === 'isSet')) && raisesDoubt(tag, a, b)) tags.push(tag);
    }
    return tags;
};

export const doubtsBetween = (a: Track, b: Track): Doubt[] => {
    const tags = tagsInDoubt(a, b);
    const doubts = tags.length > 0 ? [...new Set(tags.map(({ doubt }) => doubt))] : [];
    if (isUnnamedTrack(b) || ((a.title !== b.title || a.album !== b.album) && isUnnamedTrack(a)))
        doubts.push('unnamed');
    return doubts;
};

const DISPUTABLE = RECORDING_TAGS.filter(({ when }) => when === 'conflicts' || when === 'differsOnAlbum');

/** Tells whether another of `members` contradicts a track's value: for a number, another on its album, or like it on none. */
const contradictionsAmong = (members: readonly Track[], tag: NamedTag): ((track: Track) => boolean) => {
    const albumKey = memoize(caselessKey);
    const scopeOf = (track: Track): string => (tag.when === 'conflicts' ? 'any album' : albumKey(track.album));
    const values = new Map<string, RecordingValue>();
    const disputed = new Set<string>();
    for (const track of members) {
        const value = valueOf(track, tag);
        if (!value) continue;
        const scope = scopeOf(track);
        if (conflict(values.get(scope) ?? null, value)) disputed.add(scope);
        values.set(scope, value);
    }
    return (track) => disputed.has(scopeOf(track));
};

/**
 * The doubts that arise among a group's other members. If they are two recordings, and the keeper's tags can't say
 * which of the two it is, then neither may go.
 */
export const doubtsAmong = (members: readonly Track[]): ((track: Track, keeper: Track) => Doubt[]) => {
    const contradictions = memoize((tag: NamedTag) => contradictionsAmong(members, tag));
    return (track, keeper) => {
        const doubts: Doubt[] = [];
        const isOtherAlbum = track.album !== keeper.album && !sameText(track.album, keeper.album);
        for (let index = 0; index < DISPUTABLE.length; index++) {
            const tag = DISPUTABLE[index];
            const keeperCannotSay =
                (!keeper[tag.name] && track[tag.name]) ||
                (isOtherAlbum && tag.when === 'differsOnAlbum' && valueOf(track, tag));
            if (keeperCannotSay && contradictions(tag)(track)) doubts.push(tag.doubt);
        }
        return doubts;
    };
};
