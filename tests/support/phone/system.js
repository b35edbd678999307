// Stand-ins for the picker, the share sheet, notifications and the player, built from each library's types.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { pathOfUri } from './fileSystem';
import { phone, writeOnDisk } from './phone';

let copies = 0;

export const documentPicker = {
    /** Like the real one, it hands over temporary copies under new names. */
    getDocumentAsync: async () => ({
        canceled: !phone.picked,
        assets:
            phone.picked?.map((file) => ({
                name: path.basename(file),
                uri: pathToFileURL(writeOnDisk(`cache/picked/${++copies}`, fs.readFileSync(file))).href,
            })) ?? null,
    }),
};

export const sharing = {
    isAvailableAsync: async () => phone.canShare,
    shareAsync: async (uri, { mimeType }) => {
        if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
        phone.shared.push({ name: path.basename(pathOfUri(uri)), mimeType, bytes: fs.readFileSync(pathOfUri(uri)) });
    },
};

const permission = async () => ({
    status: phone.noticePermission,
    canAskAgain: phone.noticePermission === 'undetermined',
});

export const notifications = {
    setNotificationHandler: () => undefined,
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => {
        if (phone.noticePermission === 'undetermined') phone.noticePermission = 'granted';
        return permission();
    },
    scheduleNotificationAsync: async ({ content }) => void phone.notices.push(content),
};

class Player {
    status = { isLoaded: false, playing: false, currentTime: 0, duration: 0, error: null };
    removed = false;
    addListener(_event, listener) {
        this.listener = listener;
        return { remove: () => (this.listener = null) };
    }
    report(fields) {
        this.status = { ...this.status, ...fields };
        this.listener?.(this.status);
    }
    replace({ uri }) {
        this.file = pathOfUri(uri);
        const playable = fs.statSync(this.file).size > 100;
        setTimeout(() => this.report(playable ? { isLoaded: true, duration: 125 } : { error: 'Source error' }));
    }
    play() {
        this.report({ playing: true });
    }
    pause() {
        this.report({ playing: false });
    }
    async seekTo(currentTime) {
        this.report({ currentTime });
    }
    remove() {
        this.removed = true;
    }
}

export const audio = {
    setAudioModeAsync: async () => undefined,
    createAudioPlayer: () => phone.players[phone.players.push(new Player()) - 1],
};
