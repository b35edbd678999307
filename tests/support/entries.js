export const TAGS = { title: 'Tide', artist: 'Band', album: 'First' };

/** Makers of export entries for one song of a given length: `entry` is on a computer, and `cloud` is in the cloud. */
export const entryMakers = (durationMs) => ({
    entry: (cloudId, fields) => ({ ...TAGS, durationMs, cloudId, filePath: `/Music/${cloudId}.mp3`, ...fields }),
    cloud: (cloudId, fields) => ({ ...TAGS, durationMs, cloudId, status: 'cloud', ...fields }),
});
