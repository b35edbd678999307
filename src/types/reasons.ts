// The table of reasons in docs/architecture.md says which is asked when.

/** Why two tracks with matching tags may still be different recordings. Identical bytes remove any doubt. */
export const DOUBTS = [
    'otherTrack',
    'otherAdvisory',
    'otherVersion',
    'otherIsrc',
    'video',
    'surround',
    'textCut',
    'speech',
    'unnamed',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** What could be lost with a copy even if its keeper is the same recording. */
const LOSSES = [
    'otherPlace',
    'keeperOnlyInApp',
    'keeperDamaged',
    'keeperNotOwned',
    'inMusicPlaylist',
    'rated',
    'otherVolume',
    'awaitsImport',
] as const;

/** Why a copy stays unless the user chooses "Remove anyway". */
export const RISKS = [...LOSSES, ...DOUBTS] as const;
export type Risk = (typeof RISKS)[number];

/** Why the records of a copy and its keeper don't make them a sure match. */
const MISMATCHES = ['keeperDamaged', 'otherSong', 'otherAlbum', 'otherLength', 'mayBeSilence', ...DOUBTS] as const;
export type Mismatch = (typeof MISMATCHES)[number];

/** Why a trashed file is held: it is never deleted without a question. */
export const HOLD_REASONS = [
    ...MISMATCHES,
    'otherAudio',
    'rivalCopy',
    'poorerFile',
    'rated',
    'keeperUnreadable',
    'unreadable',
    'noCopy',
] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

/** Why a purge leaves a whole group alone. */
const GROUP_BLOCKS = ['noKeeper', 'marked', 'keeperUnreachable'] as const;
export type GroupBlock = (typeof GROUP_BLOCKS)[number];

/** Why a copy stays. The last two arise only in the list of a finished purge. */
const STAY_REASONS = [
    ...RISKS,
    ...GROUP_BLOCKS,
    'keptToo',
    'keeperLost',
    'unreachable',
    'samePath',
    'notPurged',
    'unlisted',
] as const;
export type StayReason = (typeof STAY_REASONS)[number];

/** What the user should know about the copies that go. */
const CAUTIONS = [
    // A copy goes for a keeper from another album.
    'fromOtherAlbum',
    // Any other copy goes without being a sure match for its keeper.
    'unsure',
    // A song that has a file now would be left with only a cloud copy.
    'cloudOnly',
    // A keeper has a lower bit rate than a copy that goes for it, or is lossy where that is lossless.
    'poorerKeeper',
    // A copy goes although it is marked intentional, since the search did not skip those.
    'intentional',
    // A copy leaves an earlier list to delete, since its keeper goes for one that it can't follow.
    'leavesList',
    // A copy goes that Best capitalisation prefers to its keeper, and that is no poorer.
    'betterSpelled',
] as const;
export type Caution = (typeof CAUTIONS)[number];

/** What one line of the confirm counts. */
export const TOPICS = [...CAUTIONS, ...STAY_REASONS, 'queued'] as const;
export type Topic = (typeof TOPICS)[number];

/** Why a purge skipped a group when its turn came. */
export type SkipReason =
    'libraryChanged' | 'marked' | 'unfinishedMove' | 'keeperMissing' | 'keeperDamaged' | 'fileChanged' | 'unreadable';
