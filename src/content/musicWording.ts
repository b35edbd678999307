const numbered = (steps: string[]): string[] => steps.map((step, index) => `${index + 1}. ${step}`);

export const MUSIC_STEPS = numbered([
    'Back up your library and its files. In the settings of Music or iTunes, switch off "Copy files to Media folder".',
    'Send both playlists to the computer without renaming them, and choose File > Library > Import Playlist for each.',
    'Count the songs in "Keepers". If there are fewer than this app says, or one won\'t play, delete nothing.',
    'Select all in "To delete", and choose Delete from Library. A playlist\'s own delete leaves them in the library.',
    'Remove both playlists, and never use these files again: iTunes may rename a keeper, such as "Song 1.mp3", to the name that was freed.',
    'Export the library again and import it here. Any copy that is still there comes back, for the next purge.',
]);

export const CLOUD_STEPS = numbered([
    'Share the detailed list of the "Cloud purge" playlist.',
    'In Music, find each DUP by its title, date added and plays. If its KEEP is there and plays, choose Delete from Library for the DUP.',
    'Delete the "Cloud purge" playlist here, which removes those copies from this app.',
]);

export const NOT_TRIED_IN_MUSIC = 'These steps have not been tried in Music or iTunes.';
