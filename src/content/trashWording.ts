import { mismatchOf } from '../dedupe/purging/sureMatch';
import { expiryOf } from '../dedupe/purging/trashedCopies';
import { shownTitle } from '../dedupe/trackKinds';
import type { TrashEntry } from '../types/records';
import type { Track } from '../types/track';
import { formatBytes, formatCount, pluralize } from '../utils/wording';
import { differenceText, differenceItems, type Difference } from './differenceWording';
import { dayOf } from './trackWording';

export type TrackLookup = (id: string) => Track | undefined;

/** Why an entry is held: what the last attempt to delete it found, or else what its record shows. */
export const differenceOf = (entry: TrashEntry, trackWith: TrackLookup): Difference | null => {
    const { track, heldFor, waivedDoubt } = entry;
    const keeper = trackWith((heldFor ? entry.heldBesideId : null) ?? entry.keeperId ?? '');
    const reason = heldFor ?? (keeper ? mismatchOf({ track, keeper, waivedDoubt }) : waivedDoubt);
    return reason && { track, keeper, reason };
};

export const standingOf = (entry: TrashEntry, difference: Difference | null): string => {
    if (entry.state !== 'trashed') return 'Interrupted. Restore puts it right.';
    return difference ? `Held: ${differenceText(difference)}` : `Kept at least until ${dayOf(expiryOf(entry))}`;
};

const nameOf = (entries: readonly TrashEntry[]): string =>
    entries.length === 1 ? `"${shownTitle(entries[0].track)}"` : pluralize(entries.length, 'file');

export const deleteQuestion = (entries: readonly TrashEntry[]) => ({
    title: `Delete ${nameOf(entries)} for good?`,
    message: "This can't be undone. You are asked again about any file that may be the last copy of its song.",
    action: 'Delete',
});

export const heldQuestion = (held: readonly TrashEntry[], trackWith: TrackLookup) => ({
    title: pluralize(held.length, 'file may be the last copy', 'files may be the last copies'),
    message: 'Restore and audition any that you are not sure of.',
    items: differenceItems(held.flatMap((entry) => differenceOf(entry, trackWith) ?? [])),
    action: 'Delete anyway',
    refusal: 'Keep',
});

export const deletedLine = (count: number, bytes: number): string =>
    `${pluralize(count, 'file')} deleted, ${formatBytes(bytes)} freed`;

export const restoredLine = (entries: readonly TrashEntry[], restored: number): string =>
    restored === entries.length
        ? `Restored ${nameOf(entries)}`
        : `${pluralize(restored, 'file')} restored, ${formatCount(entries.length - restored)} still in the trash`;

export const unreadableFolderTitle = (name?: string): string => `${name ? `"${name}"` : 'The folder'} can't be read`;

export const PICK_FOLDER = { label: 'Pick a folder', detail: 'That folder, or another to restore into.' };

export const NO_LEFTOVERS = 'There are no leftover copies.';

export const leftoversQuestion = (count: number, bytes: number) => ({
    title: `Trash ${pluralize(count, 'leftover copy', 'leftover copies')}?`,
    message: `These copies of chosen files take ${formatBytes(bytes)}, and their tracks are no longer in the library. You can restore them.`,
    action: 'Trash',
});

export const trashedLine = (count: number): string => `${pluralize(count, 'file')} moved to the trash`;
