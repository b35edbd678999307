export const LIMITS = { bytes: 2 ** 30, tracks: 500_000, depth: 32, valueLength: 2 ** 20 };

export const notAnExport = (cause: string): Error =>
    new Error(`This file isn't a library export\n${cause} In Music or iTunes, choose File > Library > Export Library.`);

export const pastLimit = (what: string): Error =>
    new Error(`This export is too big to import\nIt has ${what}. Export a playlist of part of the library.`);
