import type { Track } from '../../types/track';
import { caselessKey } from '../matching/matchText';

type Entry = Pick<Track, 'filePath' | 'sizeBytes'>;

/** Most computers take paths that differ only in case for one file. */
export const pathKey = ({ filePath }: Pick<Track, 'filePath'>): string => caselessKey(filePath ?? '');

/** Equal for two entries that may be one file, reached through two volumes: the size and the path's last three parts. */
export const aliasKey = ({ filePath, sizeBytes }: Entry): string =>
    `${sizeBytes}/${caselessKey((filePath ?? '').split('/').slice(-3).join('/'))}`;

const VOLUME = /^\/(?:[a-z]:|\/[^/]+\/[^/]+|(?:Volumes|mnt|(?:run\/)?media\/[^/]+)\/[^/]+)(?=\/)/i;

/** The drive, share or mounted volume that holds the file. Empty for the disk that the computer starts from. */
const volumePathOf = ({ filePath }: Pick<Track, 'filePath'>): string => VOLUME.exec(filePath ?? '')?.[0] ?? '';

/** As `volumePathOf`, to compare by. */
export const volumeOf = (entry: Pick<Track, 'filePath'>): string => volumePathOf(entry).toLowerCase();

/** The volumes of the entries with these ids, and of those that may be the same files. */
export const volumesSharedBy = (ids: ReadonlySet<string>, tracks: readonly Track[]): string[] => {
    const aliases = tracks.filter(({ onComputer, aliasCount }) => aliasCount > 0 && onComputer);
    const keys = new Set(aliases.filter(({ id }) => ids.has(id)).map(aliasKey));
    return [...new Set(aliases.filter((track) => keys.has(aliasKey(track))).map(volumePathOf))];
};
