import { pluralize } from '../utils/wording';
import { differenceItems, type Difference } from './differenceWording';

const numbered = (steps: string[]): string[] => steps.map((step, index) => `${index + 1}. ${step}`);

export const MUSIC_STEPS = numbered([
    'Back up your library and its files. In the settings of Music or iTunes, switch off "Copy files to Media folder".',
    'Send both playlists to the computer without renaming them, and choose File > Library > Import Playlist for each.',
    'Count the songs in "Keepers". If there are fewer than this app says, or one won\'t play, delete nothing.',
    'Select all in "To delete", and choose Delete from Library. When Music asks about the files, choose Move to Trash (or Recycle Bin), not Keep Files.',
    'Delete both playlists, and the two files that you sent. They are safe to use only once.',
    'Export the library again and import it here. Any copy that is still there comes back, for the next purge.',
]);

export const CLOUD_STEPS = numbered([
    'Share the detailed list of the "Cloud purge" playlist.',
    'In Music, find each DUP by its title, date added and plays. If its KEEP is there and plays, choose Delete from Library for the DUP.',
    'Delete the "Cloud purge" playlist here, which removes those copies from this app.',
]);

export const NOT_TRIED_IN_MUSIC = 'These steps have not been tried in Music or iTunes.';

export const unsureQuestion = (unsure: readonly Difference[]) => ({
    title: pluralize(unsure.length, 'copy may be another recording', 'copies may be other recordings'),
    message: 'Listen to each in Music, and take it out of "To delete" if it is.',
    items: differenceItems(unsure),
    action: 'Share',
});
