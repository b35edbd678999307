import type { IconName } from '../types/icons';
import { MUSIC_STEPS, NOT_TRIED_IN_MUSIC } from './musicWording';
import { COMPUTER_EXPLAINED, LOST_EXPLAINED, NEVER_CHANGED } from './purgeWording';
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
                'A newer export',
                'Known entries are brought up to date, and one that a newer export of the whole library no longer holds becomes lost. An export older than one already imported changes nothing.',
            ],
            [
                'A folder',
                'The files stay where they are, subfolders included, so a purge with trash on cleans your real files. The app reads mp3, m4a, aac, flac, wav and ogg. Other files count as failed, and hidden ones are ignored. Library lists what failed, and why. Importing a folder again brings its records up to date.',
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
                'Each field that you choose must match. Invisible characters, spaces at the ends and repeated spaces never count. Your tags are never altered.',
            ],
            [
                'Ignoring case',
                'A text matches its own capital and small forms in every script: Song and SONG, Straße and STRASSE, İstanbul and istanbul. Greek accents are ignored, since capitals drop them. Other accents and punctuation still count. Words with one capital spelling, such as Maße and Masse, match too.',
            ],
            [
                'Switching during a search',
                'The switch on the progress card and on Duplicates changes the search at once, and both counts stand beside it. A group depends on case when the other setting has no group with exactly its members. It is labelled, and any differing letters are underlined.',
            ],
            [
                'Acting on some groups',
                'The button beside the text box shows only the groups that depend on case, or only the others. With the switch on, it can also show what the switch has left out. The text box narrows by title, artist or album. Purge and Export cover the groups shown, whole.',
            ],
            [
                'Duration',
                'Tracks with matching text are sorted by length. A group takes every track within the tolerance of its shortest. Respecting case can change which track is shortest, so it can pair tracks that ignoring case keeps apart.',
            ],
            [
                'Tracks left out',
                'Unknown is not equal. A track is left out when a chosen title is blank, when artist and album are both chosen and both blank, when all its chosen text is blank, or when a chosen duration is unknown. Among those, files with the same bytes still form a group of identical files.',
            ],
            [
                'Intentional duplicates',
                "Tap a group's heading, then Mark intentional. Searches that skip intentional duplicates leave those tracks out of every group. In Intentional Duplicates, tap a set to see its tracks, or swipe it to unmark it.",
            ],
        ],
    },
    {
        title: 'Keepers',
        icon: 'star-outline',
        sections: [
            [
                'By rule',
                'Filter chooses keepers by up to three rules: the first decides, the others break ties, and then the first import wins. A missing bit rate or size counts as the lowest. A damaged file is chosen only if nothing is whole, a lost track last, and a queued cloud track never.',
            ],
            [
                'Two more rules',
                'Own file first prefers a file that you own, then a cloud track that you own, then an Apple Music item. Best capitalisation prefers the track with the most chosen fields in mixed case.',
            ],
            [
                'By hand',
                'Tap a star. Your pick lasts through the case switch, Filter and later searches, until you tap it again or apply Filter with Override manual keepers. If two picks meet in one group, it has no keeper until you pick again.',
            ],
            [
                'Goes or stays',
                'Each other row says whether a purge would remove it. Keep too and Remove anyway turn that round for this search. Remove anyway holds only while the keeper is the same.',
            ],
        ],
    },
    {
        title: 'Purge and trash',
        icon: 'trash-outline',
        sections: [
            [
                'What a purge does',
                "It removes the records that are marked to go, and gives their places in your playlists to the keeper. Play counts are not merged. Files move to the app's trash only if you turn that on.",
            ],
            [
                'Equal tags are not proof',
                'A copy stays if it may be another recording: another disc or track number, a video, an explicit or clean version, a track of an unnamed CD, or a title that an old tag cut short. Files with the same bytes are exempt.',
            ],
            [
                'When the keeper is not enough',
                "A copy also stays if the keeper is damaged, needs an Apple Music subscription, is missing from one of your playlists in Music, or is not a file in the same place: this device, or the same computer. A file in your folder never goes for the app's own copy. A star waives none of this.",
            ],
            [
                'Checked once more',
                "As each group's turn comes, its files are read again and the keeper is read through for damage. If anything has changed, the group is skipped and its records are brought up to date. A file that a remaining track uses is never moved.",
            ],
            [
                'Restoring',
                'Open Settings > Trash. Restore brings back the record and the file, adding " (2)" to a name that is taken. Restore all does so for one purge.',
            ],
            [
                'Freeing the space',
                'Empty trash deletes each file whose keeper is here, whole and the same recording, and asks separately about the rest. After 30 days the first kind is deleted for you, and the rest is held. Uninstalling the app deletes its trash and its copies of chosen files.',
            ],
        ],
    },
    {
        title: 'Cleaning your library in Music',
        icon: 'laptop-outline',
        sections: [
            [
                'To delete in Music',
                `${NEVER_CHANGED} After a purge, open To delete in Music from the summary or from Playlists. It shares two playlists of paths: the copies to delete, and their keepers.`,
            ],
            ['The steps', [...MUSIC_STEPS, NOT_TRIED_IN_MUSIC].join('\n')],
            [
                'Cloud tracks',
                'A cloud track has no path, so a playlist can\'t name it. A purge puts such copies in a "Cloud purge" playlist here, and its detailed list tells them apart for you to delete in Music. Deleting that playlist removes them from this app. A track leaves it when you star it or mark it intentional, or when its keeper is gone.',
            ],
        ],
    },
    {
        title: 'Dead and damaged tracks',
        icon: 'unlink-outline',
        sections: [
            ['On your computer', COMPUTER_EXPLAINED],
            ['Lost', LOST_EXPLAINED],
            [
                'Damaged',
                'A damaged file holds less audio than it declares, as when a download was cut off. It is grouped with its whole twin, and is the one that goes.',
            ],
            [
                'Checks',
                "Files are checked at launch, and Recheck also reads their tags again. A file that reappears makes its track local again. When a whole folder can't be read, its tracks keep their status until you pick it again or forget it.",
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
                'Use Ctrl for Cmd on devices other than Apple ones. Filter, Purge and Export work on Duplicates, and Export in a playlist too. Escape closes a sheet or a card. Other keys do nothing while you type.',
            ],
        ],
    },
];
