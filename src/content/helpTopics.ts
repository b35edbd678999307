import type { IconName } from '../types/icons';
import { CLOUD_STEPS, MUSIC_STEPS, NOT_TRIED_IN_MUSIC } from './musicWording';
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
                'Known entries are brought up to date, and one that a newer export of the whole library no longer holds becomes lost. An export older than one already imported changes nothing while any of that library remains here.',
            ],
            [
                'A folder',
                'The files stay where they are, subfolders included, so a purge with trash on cleans your real files. The app reads mp3, m4a, aac, flac, wav and ogg. Other files and copy-protected ones count as failed, and Library lists them with the cause. Hidden files and recycle bins are ignored. Importing a folder again brings its records up to date.',
            ],
            [
                'Chosen files',
                'The app keeps its own copy of each file, and never touches your originals. A file with the name and contents of one that it already keeps is skipped.',
            ],
            [
                'On iPhone and iPad',
                'Pick a folder in Files. If it is in iCloud Drive, first hold it there and choose Keep Downloaded, or Download Now before iOS 18. iOS takes the access back when the app closes, so Library asks you to pick the folder again. Until then its tracks are safe from any purge. Songs inside the Music app can only come in through an export.',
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
                'The switch on the progress card and on Duplicates changes the search at once, and says how many more copies ignoring case finds. A group that the switch would change says how, and any letters that differ are underlined.',
            ],
            [
                'Acting on some groups',
                'Choose Depends on case to see only the groups that the switch changes or leaves out, or Same either way for the rest. The text box finds a track that has every word you type. Put a name in quotes, as in "Queen", to match a whole title, artist or album. Purge and Export cover the groups shown, but never one that is left out. What is shown lasts until the next search.',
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
                'Three more rules',
                'Own file first prefers what you own to what is protected or from Apple Music, and then a file to a cloud track. Most used prefers the copy in more of your playlists in Music, then love, then stars, then plays. Best capitalisation prefers the spelling of artist and album that the rest of your library uses, and then English title case, as in The Taste of Ink.',
            ],
            [
                'By hand',
                'Tap a star. Your pick lasts through the case switch, Filter and later searches, until you tap it again or apply Filter with Override manual keepers while its group is shown. If two picks meet in one group, it has no keeper until you pick again.',
            ],
            [
                'Goes or stays',
                'Each other row says whether a purge would remove it. Keep too spares a copy beside the keeper, under any Filter and in later searches, until you tap Undo keep. Remove anyway waives the one reason shown, for this search and this keeper.',
            ],
            [
                'Many groups at once',
                "In the purge's confirm, tap a counted line to see its groups. Where the copies have something that their keepers lack, such as a playlist or the better spelling, Keep these instead makes them the keepers, if the old keeper would then go. That lasts for this search, or until you override manual keepers. Remove all anyway waives the line's reason instead.",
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
                'A copy stays if it may be another recording: another disc or track number, another version or ISRC, a video, a surround mix, a voice memo, podcast or audiobook, or a title that names nothing, such as "Track 01". Files with the same bytes are exempt.',
            ],
            [
                'When the keeper is not enough',
                'A copy also stays if the keeper is damaged, protected or from Apple Music, has fewer stars, lacks its love or its place in a playlist in Music, or is not a file in the same place: this device, or the same computer. A star waives none of this. Copies that stay are compared with each other, so each place ends with one.',
            ],
            [
                'Checked once more',
                "As each group's turn comes, its files are read again and the keeper is read through for damage. If anything has changed, the group is skipped and its records are brought up to date. A file that a remaining track uses is never moved.",
            ],
            [
                'Restoring',
                'Only a file in the trash can be restored. Open Settings > Trash. Restore brings back the record and the file, adding " (2)" to a name that is taken. Restore all does so for one purge.',
            ],
            [
                'Freeing the space',
                'Empty trash deletes each file that is a sure match for one that you keep. After 30 days those are deleted for you. Any other file is held until you have seen what differs and said yes. Uninstalling the app deletes its trash and its copies of chosen files.',
            ],
            [
                'A sure match',
                "It has the keeper's title, artist and album, a length within a quarter of a second, and nothing in doubt. Its audio is the keeper's too, unless another format or a clearly different bit rate explains why not. The app can't hear, so two recordings whose tags and lengths agree still pass for copies in different formats or at far different bit rates.",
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
                [
                    'A cloud track has no path, so a playlist file can\'t name it. A purge puts such copies in a "Cloud purge" playlist here. One leaves it when you star it, keep it too or mark it intentional, or when its keeper is gone.',
                    ...CLOUD_STEPS,
                ].join('\n'),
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
                "Over a second of a damaged file's audio is missing or is junk. It loses to a whole copy in its group. A cut-off ogg or aac file usually just shows a shorter length, so search without Duration to find its twin.",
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
