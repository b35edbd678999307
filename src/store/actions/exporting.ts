import type { Difference } from '../../content/differenceWording';
import { FILE_MISSING, NO_SHARING } from '../../content/libraryWording';
import { unsureQuestion } from '../../content/musicWording';
import { exportedLine } from '../../content/searchWording';
import { mismatchOf } from '../../dedupe/purging/sureMatch';
import { fileNameOf } from '../../dedupe/trackKinds';
import { safeFileName } from '../../formats/fileNames';
import { ourPlaylistName, type MusicPlaylistKind } from '../../formats/m3u';
import type { Catalog } from '../../services/catalog/catalog';
import type { Result } from '../../services/commands';
import { shareFile, shareText } from '../../services/device/sharing';
import type { ListFormat } from '../../services/lists/textLists';
import type { Playlist } from '../../types/records';
import type { Track } from '../../types/track';
import { forEachInSteps, Pacer } from '../../utils/steps';
import { ask } from '../dialogs';
import { useGroupView } from '../groupView';
import type { FinishedPurge } from '../overlays';
import { showToast } from '../toast';
import { action, operate } from './running';

/** Excel reads a CSV as UTF-8 only if it starts with a byte order mark. */
const FILE_TYPES = {
    text: { extension: 'txt', mimeType: 'text/plain', start: '' },
    details: { extension: 'csv', mimeType: 'text/csv', start: '\uFEFF' },
    m3u: { extension: 'm3u8', mimeType: 'audio/x-mpegurl', start: '' },
};

/** Writes a list and hands it to the share sheet. Says whether it did. */
const shareList = async (
    name: string,
    type: keyof typeof FILE_TYPES,
    write: () => Promise<Result<{ text: string }>>,
) => {
    const result = await operate(write);
    if (result?.state !== 'done') return false;
    const { extension, mimeType, start } = FILE_TYPES[type];
    const shared = await shareText(safeFileName(`${name}.${extension}`), start + result.tally.text, mimeType);
    if (!shared) showToast(NO_SHARING);
    return shared;
};

export const exportDuplicates = action(async ({ commands, searching }, format: ListFormat) => {
    const view = useGroupView.getState();
    const results = await searching.results(view);
    if (results && (await shareList('Duplicates', format, () => commands.exportDuplicates(format, view)))) {
        showToast(exportedLine(results.groups.length, results.search.groupCount));
    }
});

export const exportPurged = action(({ commands }, { plan, result }: FinishedPurge, format: ListFormat) =>
    shareList('Purged', format, () => commands.exportPurged(format, plan, result.tally)),
);

export const exportPlaylist = action(({ commands }, { id, name }: Playlist, format: ListFormat) =>
    shareList(name, format, () => commands.exportPlaylist(format, id)),
);

/** A deletion in Music may be for good, so the user first sees the copies that are not sure matches. */
const confirmUnsureCopies = async (catalog: Catalog, libraryId: string): Promise<boolean> => {
    const unsure: Difference[] = [];
    await new Pacer().run(
        forEachInSteps(catalog.all('musicDeletions'), ({ track, keeperId, waivedDoubt }) => {
            const keeper = track.libraryId === libraryId && catalog.get('tracks', keeperId);
            const reason = keeper && mismatchOf({ track, keeper, waivedDoubt });
            if (reason) unsure.push({ track, keeper, reason });
        }),
    );
    return unsure.length === 0 || ask({ icon: 'ear-outline', ...unsureQuestion(unsure), harmless: true });
};

export const exportMusicPlaylist = action(async ({ catalog, commands }, libraryId: string, kind: MusicPlaylistKind) => {
    if (kind === 'toDelete' && !(await confirmUnsureCopies(catalog, libraryId))) return;
    await shareList(ourPlaylistName(kind, new Date()), 'm3u', () => commands.exportMusicPlaylist(libraryId, kind));
});

export const showFile = action(async ({ catalog, files }, track: Track) => {
    const ref = catalog.fileRefOf(track);
    if (!ref || (await files.sizeOf(ref)) === null) return showToast(FILE_MISSING);
    if (!(await shareFile(safeFileName(fileNameOf(track)), ref))) showToast(NO_SHARING);
});
