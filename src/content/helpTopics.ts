import type { IconName } from '../types/icons';
import { DEAD_EXPLAINED } from './purgeWording';
import { keysOf, SHORTCUTS } from './shortcutList';

interface HelpTopic {
    title: string;
    icon: IconName;
    sections: [heading: string, text: string][];
}

export const HELP_TOPICS: HelpTopic[] = [
    {
        title: 'Getting a library in',
        icon: 'download-outline',
        sections: [
            [
                'From Music or iTunes',
                'On your computer choose File > Library > Export Library, and send the XML file to this device. In Library choose Import library export. A playlist exported as XML works too. A file that is cut off or damaged adds nothing.',
            ],
            [
                'A folder',
                'The files stay where they are, subfolders included, so a purge with trash on cleans your real files. The app reads mp3, m4a, aac, flac, wav and ogg. Other files count as failed, and hidden ones are ignored.',
            ],
            [
                'Chosen files',
                'The app keeps its own copy of each file, and never touches your originals. A file with the name and contents of one that it already keeps is skipped.',
            ],
            [
                'On iPhone and iPad',
                'Pick a folder in Files. iOS takes the access back when the app closes, so Library asks you to pick the folder again. Until then its tracks are safe from any purge. Songs inside the Music app can only come in through an export.',
            ],
            ['On Android', "Pick a folder under the phone's own storage or a memory card. The access lasts."],
            [
                'In a browser',
                "You can import an export or chosen files, but no folder. They are kept in the browser's storage, which one tab can open at a time.",
            ],
        ],
    },
    {
        title: 'Matching and letter case',
        icon: 'text-outline',
        sections: [
            [
                'What is compared',
                'Each field that you choose must match. Spaces at the ends and repeated spaces never count. Your tags are never altered.',
            ],
            [
                'Ignoring case',
                'A text matches its own capital and small forms in every script: Song and SONG, Straße and STRASSE, İstanbul and istanbul. Greek accents are ignored, since capitals drop them. Other accents and punctuation still count. Words with one capital spelling, such as Maße and Masse, match too.',
            ],
            [
                'Switching during a search',
                'The switch on the progress card and on Duplicates changes the search at once, and both counts stand beside it. A group that depends on ignoring case is labelled, and its differing letters are underlined. Showing only those groups is a view: Purge and Export still cover every group.',
            ],
            [
                'Duration',
                'Tracks with matching text are sorted by length. A group takes every track within the tolerance of its shortest. Respecting case can change which track is shortest, so it can pair tracks that ignoring case keeps apart.',
            ],
            [
                'Tracks left out',
                'Unknown is not equal. A track is left out when a chosen title is blank, when artist and album are both chosen and both blank, when all its chosen text is blank, or when a chosen duration is unknown.',
            ],
            [
                'Intentional duplicates',
                "Tap a group's heading, then Mark intentional. Searches that skip intentional duplicates leave those tracks out of every group. To unmark a set, swipe it in Intentional Duplicates.",
            ],
        ],
    },
    {
        title: 'Keepers',
        icon: 'star-outline',
        sections: [
            [
                'By rule',
                'A new search has no keepers. Filter chooses them by up to three rules: the first decides, the others break ties, and then the first import wins. A missing bit rate or size counts as the lowest. A dead track is chosen only if all in its group are dead.',
            ],
            [
                'By hand',
                'Tap a star. Your pick stays through Filter, unless Override manual keepers is on, and through the case switch. If a switch brings two picks into one group, it has no keeper until you pick again.',
            ],
        ],
    },
    {
        title: 'Purge and trash',
        icon: 'trash-outline',
        sections: [
            [
                'What a purge does',
                "It removes the non-keepers' records, and gives their places in your playlists to the keeper. Play counts are not merged. Files move to the app's trash only if you turn that on.",
            ],
            [
                'What it never does',
                'It never takes the last playable copy of a song, or a file that a remaining track uses. It skips a group with no keeper, with a dead keeper beside a living copy, or with a file that is missing or has changed size. For a changed file, delete its track and import it again.',
            ],
            [
                'Files left alone',
                'Unless you starred the keeper by hand, no file is trashed in favour of a cloud track, and no file in your folder in favour of a copy that only the app holds.',
            ],
            [
                'Restoring',
                'Open Settings > Trash. Restore brings back the record and the file, adding " (2)" to a name that is taken. Files are deleted after 30 days, but one is held for as long as no other copy of its song can be found. Uninstalling the app deletes its trash and its copies of chosen files.',
            ],
        ],
    },
    {
        title: 'Cloud and dead tracks',
        icon: 'cloud-outline',
        sections: [
            [
                'Cloud tracks',
                'A purge puts cloud non-keepers in a new "Cloud purge" playlist. Export it to have a list to work from in Music. Deleting it removes them all from this app, but spares a track whose keeper is gone or dead, that has become a keeper, or that you have since marked intentional.',
            ],
            ['Dead tracks', DEAD_EXPLAINED],
            [
                'Checks',
                "Files are checked at launch and on Recheck, and a file that reappears makes its track local again. When a whole folder can't be read, its tracks keep their status until you pick it again or forget it.",
            ],
        ],
    },
    {
        title: 'Keyboard shortcuts',
        icon: 'keypad-outline',
        sections: [
            ['Keys', SHORTCUTS.map((shortcut) => `${keysOf(shortcut, 'Cmd')}: ${shortcut.does}`).join('\n')],
            [
                'Where they work',
                'Use Ctrl for Cmd on devices other than Apple ones. Filter, Purge and Export work on Duplicates, and Export in a playlist too. Keys do nothing while you type.',
            ],
        ],
    },
];
