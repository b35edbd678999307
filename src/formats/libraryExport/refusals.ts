import { AppError } from '../../types/errors';

export const LIMITS = { bytes: 2 ** 30, tracks: 500_000, depth: 32, valueBytes: 2 ** 20 };

export const notAnExport = (cause: string): AppError =>
    new AppError(
        "This file isn't a library export",
        `${cause} In Music or iTunes, choose File > Library > Export Library.`,
    );

const pastLimit = (what: string): AppError =>
    new AppError('This export is too big to import', `It has ${what}. Export a playlist of part of the library.`);

export const tooManyBytes = (): AppError => pastLimit('more than 1 GB');

export const tooManyTracks = (): AppError => pastLimit('more than 500,000 tracks');

export const valueTooLong = (): AppError => pastLimit('a value of more than 1 MB');

export const notUtf8 = (): AppError =>
    notAnExport('It is not UTF-8 text: it is another kind of file, or was saved in another encoding.');
