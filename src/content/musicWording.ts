export const MUSIC_STEPS = [
    '1. Back up your library and its files.',
    '2. Send both playlists to the computer. In Music or iTunes, choose File > Library > Import Playlist for each.',
    '3. Count the songs in "Keepers". If there are fewer than this app says, or one won\'t play, delete nothing.',
    '4. Select all in "To delete", and delete them from the library, not only from the playlist.',
    '5. Export the library again and import it here, which clears the list.',
];

export const NOT_TRIED_IN_MUSIC = 'These steps have not been tried in Music or iTunes.';
