export const LIMITS = { bytes: 2 ** 30, tracks: 500_000, depth: 32, valueLength: 2 ** 20 };

/** The file was refused as a whole, so nothing is added from it. */
export class RefusedExport extends Error {}

export const notAnExport = (cause: string): RefusedExport =>
    new RefusedExport(
        `This file isn't a library export\n${cause} In Music or iTunes, choose File > Library > Export Library.`,
    );

export const pastLimit = (what: string): RefusedExport =>
    new RefusedExport(`This export is too big to import\nIt has ${what}. Export a playlist of part of the library.`);
