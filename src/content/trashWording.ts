import { fileNameOf, shownTitle } from '../dedupe/trackKinds';
import type { HoldReason } from '../types/records';
import type { Track } from '../types/track';
import { STAY_REASONS } from './fateWording';

/** Why a copy may be the only one of its recording. */
export const HOLD_WORDING: Record<HoldReason, string> = {
    ...STAY_REASONS,
    otherSong: 'the keeper has another title or artist',
    otherAlbum: 'the keeper is from another album',
    otherLength: "its length is not the keeper's, so it may be another take",
    mayBeSilence: 'what looks like damage in it may be silence',
    otherAudio: "its audio is not the keeper's: another recording, or one of the two is corrupt",
    keeperUnreadable: "the keeper's file couldn't be checked",
    unreadable: "the files couldn't be compared",
    noCopy: 'no file in Library is sure to be the same recording',
};

/** A line of a list of copies that the user should look at before they are deleted for good. */
export const heldItem = (track: Track, reason: HoldReason) => ({
    title: shownTitle(track),
    detail: `${fileNameOf(track)}: ${HOLD_WORDING[reason]}`,
});
