import type { Fate, StayReason } from '../dedupe/verdicts';

/** Each reads after "Stays: " and after "3 tracks stay: ". */
export const STAY_REASONS: Record<StayReason | 'queued', string> = {
    otherPlace: 'the keeper is not a file in the same place',
    keeperOnlyInApp: "the keeper is only the app's copy",
    keeperDamaged: 'the keeper is damaged',
    keeperRented: 'the keeper needs an Apple Music subscription',
    inMusicPlaylist: 'in a playlist in Music that lacks the keeper',
    otherTrack: 'another disc or track number',
    video: 'a song and its video',
    otherVersion: 'explicit and clean versions',
    unnamed: 'unnamed CDs share this title',
    titleCut: 'the title may be cut short',
    samePath: 'another entry may use the same file',
    keptToo: 'your choice',
    keeperLost: 'the keeper is lost',
    unreachable: "the folder can't be read",
    keeperUnreachable: "the keeper's folder can't be read",
    marked: 'marked intentional',
    noKeeper: 'no keeper yet',
    notPurged: 'the purge did not remove it',
    queued: 'already in a cloud purge playlist',
};

/** What happens to a member and why, for its row and for the detailed list. */
export const fateReason = (fate: Fate): string => {
    if (fate.outcome === 'keeper') return 'Keeper';
    if (fate.outcome === 'queued') return 'Queued in a cloud purge playlist';
    if (fate.outcome === 'stays') return `Stays: ${STAY_REASONS[fate.reason]}`;
    return fate.despite ? `Goes by your choice, despite: ${STAY_REASONS[fate.despite]}` : 'Goes';
};

/** The label of the control that turns a fate round. Null if nothing can. */
export const fateControl = (fate: Fate): string | null => {
    if (fate.outcome === 'keeper') return null;
    if (fate.outcome !== 'stays') return 'Keep too';
    return fate.canOverride ? 'Remove anyway' : null;
};
