import type { Fate } from '../dedupe/judging/fates';
import { playlistsLacking } from '../dedupe/judging/risks';
import type { StayReason } from '../types/reasons';
import type { MusicLibrary } from '../types/records';
import type { Track } from '../types/track';
import { capitalised, namedList } from '../utils/wording';
import { OWNERSHIP_LABELS, playlistNamesOf } from './trackWording';

/** Each reads after "Stays: " and after "3 tracks stay: ". */
export const STAY_REASONS: Record<StayReason, string> = {
    otherPlace: 'the keeper is not a file in the same place',
    keeperOnlyInApp: "the keeper is only the app's copy",
    keeperDamaged: 'the keeper is damaged',
    keeperNotOwned: 'the keeper is protected, rented or not in the library',
    inMusicPlaylist: 'in a playlist in Music that lacks the keeper',
    rated: 'more stars than the keeper, or loved',
    otherVolume: 'an entry on another drive may be the same file',
    awaitsImport: 'import the export again, so that it can be checked',
    otherTrack: 'another disc or track number',
    otherIsrc: 'another recording code (ISRC)',
    surround: 'surround and stereo mixes',
    video: 'a song and its video',
    otherAdvisory: 'explicit and clean versions',
    otherVersion: 'another version or subtitle',
    unnamed: 'other recordings can have this title',
    textCut: 'the title or album may be cut short',
    speech: 'spoken takes and episodes can share a name',
    samePath: 'another entry uses the same file',
    keptToo: 'your choice',
    keeperLost: 'the keeper is lost',
    unreachable: "the folder can't be read",
    keeperUnreachable: "the keeper's folder can't be read",
    marked: 'marked intentional',
    noKeeper: 'no keeper yet',
    notPurged: 'the purge did not remove it',
    unlisted: 'no longer on a list to delete',
};

/** A member of a group, with what is needed to name its playlists and a second keeper. */
export interface Member {
    track: Track;
    /** The group's. */
    keeper: Track | null;
    libraries: readonly MusicLibrary[];
    nameOf(copy: Track): string;
}

const reasonFor = (reason: StayReason, { track, keeper, libraries }: Member): string => {
    if (reason === 'keeperNotOwned' && keeper) return `the keeper is ${OWNERSHIP_LABELS[keeper.ownership]}`;
    const names =
        reason === 'inMusicPlaylist' && keeper
            ? playlistNamesOf(track, playlistsLacking(track, keeper), libraries)
            : [];
    return names.length > 0 ? `in ${namedList(names, 3)} in Music, and the keeper is not` : STAY_REASONS[reason];
};

/** What happens to a member and why, for its row and for the detailed list. */
export const fateReason = (fate: Fate, member: Member): string => {
    if (fate.outcome === 'keeper') return 'Keeper';
    if (fate.outcome === 'queued') return 'Queued in a cloud purge playlist';
    if (fate.outcome === 'stays') return `Stays: ${reasonFor(fate.reason, member)}`;
    const goes = fate.keeper === member.keeper ? 'Goes' : `Goes for ${member.nameOf(fate.keeper)}`;
    if (fate.despite.length === 0) return goes;
    return `${goes} by your choice, despite: ${fate.despite.map((risk) => reasonFor(risk, member)).join('; ')}`;
};

/** What a row says besides the one word for its fate. Empty if that word says it all. */
export const fateNote = (fate: Fate, member: Member): string => {
    if (fate.outcome === 'stays') return capitalised(reasonFor(fate.reason, member));
    const isPlain = fate.outcome !== 'goes' || (fate.despite.length === 0 && fate.keeper === member.keeper);
    return isPlain ? '' : fateReason(fate, member);
};

export const FATE_LABELS: Record<Fate['outcome'], string> = {
    keeper: 'Keeper',
    goes: 'Goes',
    stays: 'Stays',
    queued: 'Queued',
};

/** The label of the control that turns a fate round. Null if nothing can. */
export const fateControl = (fate: Fate): string | null => {
    if (fate.outcome === 'keeper') return null;
    if (fate.outcome !== 'stays') return 'Keep too';
    if (fate.reason === 'keptToo') return 'Undo keep';
    return fate.canOverride ? 'Remove anyway' : null;
};
