import { format } from 'date-fns/format';
import { sameText } from '../dedupe/matching/matchText';
import { isWhole, shownTitle } from '../dedupe/trackKinds';
import type { FilterRule, Keeper } from '../types/search';
import type { Track } from '../types/track';
import { memoizeWeakly } from '../utils/collections';
import { formatBytes, pluralize } from '../utils/wording';
import {
    bitRateOf,
    dayOf,
    dotted,
    editionOf,
    formatOf,
    lengthOf,
    OWNERSHIP_LABELS,
    ratingOf,
    recordingLabel,
    statusOf,
} from './trackWording';

/** What can tell one copy from another, the most telling first. */
const factsOf = memoizeWeakly((track: Track) => ({
    artist: track.artist || 'no artist',
    album: track.album || 'no album',
    edition: dotted(editionOf(track)),
    status: statusOf(track),
    ownership: OWNERSHIP_LABELS[track.ownership] || 'owned',
    format: formatOf(track),
    bitRateKbps: bitRateOf(track),
    disc: `disc ${track.discNumber ?? 1}`,
    track: recordingLabel(track, 'trackNumber'),
    durationMs: lengthOf(track),
    playlists: pluralize(track.musicPlaylistIds.length, 'playlist'),
    rating: ratingOf(track) || 'not rated',
    playCount: pluralize(track.playCount, 'play'),
    location: track.filePath ?? '',
    dateAdded: dayOf(track.dateAdded),
    sizeBytes: track.sizeBytes ? formatBytes(track.sizeBytes) : '',
}));

type Fact = keyof ReturnType<typeof factsOf>;

/** For when a rule chose by a difference that the usual form rounds away. */
const EXACT: Partial<Record<Fact, (track: Track) => string>> = {
    durationMs: (track) => `${lengthOf(track)}.${String(track.durationMs % 1000).padStart(3, '0')}`,
    dateAdded: (track) => format(track.dateAdded, 'd MMM yyyy, HH:mm:ss'),
    sizeBytes: (track) => (track.sizeBytes ? pluralize(track.sizeBytes, 'byte') : ''),
};

const factsBehind = (field: FilterRule['field']): Fact[] => {
    if (field === 'ownership') return ['ownership', 'status'];
    if (field === 'use') return ['playlists', 'rating', 'playCount'];
    return field === 'capitalisation' ? [] : [field];
};

/** A row shows more only if it would otherwise read as another does. */
const MAX_FACTS = 3;

interface Comparison {
    /** The members to tell it from. */
    others: readonly Track[];
    keeper?: Keeper;
    /** As short as tells it from the others. */
    location: string;
    /** Other rows may name this copy, by its location or else its date. */
    mayBeNamed: boolean;
}

/** What differs in its group, starting with the fact that chose the keeper. */
export const differingFacts = (track: Track, { others, keeper, location, mayBeNamed }: Comparison): string => {
    const facts = factsOf(track);
    const deciding = typeof keeper?.chosenBy === 'object' ? factsBehind(keeper.chosenBy.field) : [];
    const differs = (a: Track, b: Track, name: Fact) => !sameText(factsOf(a)[name], factsOf(b)[name]);

    const isTelling = (name: Fact) =>
        (name === 'status' && !isWhole(track)) || others.some((one) => differs(one, track, name));
    /** Null for a fact that the members share. Empty for one that this member lacks. */
    const textOf = (name: Fact): string | null => {
        const [exact, kept] = [deciding.includes(name) && EXACT[name], keeper?.track];
        if (exact && kept && others.some((one) => !differs(one, kept, name) && exact(one) !== exact(kept)))
            return exact(track);
        if (!isTelling(name)) return null;
        if (name !== 'location') return facts[name];
        return location === shownTitle(track) ? '' : location;
    };

    const names = new Set(deciding);
    if (!isWhole(track) || keeper?.chosenBy === 'default') names.add('status');
    if (mayBeNamed) names.add(location ? 'location' : 'dateAdded');
    for (const name of Object.keys(facts)) names.add(name as Fact);
    const texts: string[] = [];
    let alike = others;
    for (const name of names) {
        const stillAlike = alike.filter((one) => !differs(one, track, name));
        const text = texts.length < MAX_FACTS || stillAlike.length < alike.length ? textOf(name) : null;
        if (text !== null) texts.push(text);
        alike = stillAlike;
    }
    return dotted(texts) || dotted([facts.durationMs, facts.status]);
};
