// Stand-ins for the picker, the share sheet, notifications, the screen lock and the player, after each library's
// Kotlin and Swift sources.
import fs from 'node:fs';
import path from 'node:path';
import { isAndroid, phone, writeOnDisk } from './phone';
import { documentUri, fileUri, mayTouch, pathOfUri } from './uris';

let copies = 0;

/** Asked not to copy, Android hands over the original. Its copies go to the host app's cache. iOS always copies. */
const pickedUri = (file, copyToCacheDirectory) => {
    if (isAndroid && !copyToCacheDirectory) return documentUri(file);
    const folder = isAndroid ? 'host-cache' : copyToCacheDirectory ? 'cache' : 'tmp';
    return fileUri(writeOnDisk(`${folder}/DocumentPicker/${++copies}${path.extname(file)}`, fs.readFileSync(file)));
};

export const documentPicker = {
    getDocumentAsync: async ({ copyToCacheDirectory = true } = {}) => ({
        canceled: !phone.picked,
        assets:
            phone.picked?.map((file) => ({
                name: path.basename(file),
                size: fs.statSync(file).size,
                uri: pickedUri(file, copyToCacheDirectory),
            })) ?? null,
    }),
};

export const sharing = {
    isAvailableAsync: async () => phone.canShare,
    shareAsync: async (uri, { mimeType }) => {
        if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
        if (!mayTouch(uri)) throw new Error('Not allowed to read file under given URL');
        const file = pathOfUri(uri);
        const share = { name: path.basename(file), mimeType, bytes: fs.readFileSync(file) };
        // Android resolves when its chooser returns, and the receiver reads the file whenever it gets to it.
        if (isAndroid) Object.defineProperty(share, 'bytes', { get: () => fs.readFileSync(file) });
        phone.shared.push(share);
    },
};

/** Android 13 says "denied" until it has asked. */
const permission = async () => ({
    status: isAndroid && phone.notificationPermission === 'undetermined' ? 'denied' : phone.notificationPermission,
    canAskAgain: phone.notificationPermission === 'undetermined',
});

export const notifications = {
    setNotificationHandler: () => undefined,
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: async (id) => {
        if (phone.expoGo) throw new Error('null cannot be cast to non-null type NotificationsChannelsProvider');
        if (!phone.notificationChannels.includes(id)) phone.notificationChannels.push(id);
    },
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => {
        if (phone.notificationPermission === 'undetermined') phone.notificationPermission = 'granted';
        return permission();
    },
    scheduleNotificationAsync: async ({ content }) => {
        if (phone.notificationPermission === 'granted') phone.posted.push(content);
    },
};

const setAwake = async (change) => {
    if (!phone.canKeepAwake) throw new Error('The current activity is no longer available');
    change(phone.awakeTags);
    phone.awake = phone.awakeTags.size > 0;
};

export const keepAwake = {
    activateKeepAwakeAsync: (tag) => setAwake((tags) => tags.add(tag)),
    deactivateKeepAwake: (tag) => setAwake((tags) => tags.delete(tag)),
};

class Player {
    status = { isLoaded: false, playing: false, currentTime: 0, duration: 0, error: null };
    /** Outlasts an error and a new source, as ExoPlayer's `playWhenReady` does. */
    wantsToPlay = false;
    removed = false;
    released = false;
    requireAlive() {
        if (this.released) throw new Error('Cannot use shared object that was already released');
    }
    addListener(_event, listener) {
        this.requireAlive();
        this.listener = listener;
        return { remove: () => (this.listener = null) };
    }
    report(fields) {
        if (this.released) return;
        this.status = { ...this.status, ...fields };
        this.listener?.(this.status);
    }
    replace({ uri }) {
        this.requireAlive();
        this.file = pathOfUri(uri);
        this.status = { ...this.status, isLoaded: false, currentTime: 0, error: null };
        const playable = fs.statSync(this.file).size > 100;
        setTimeout(() =>
            playable ? this.report({ isLoaded: true, duration: 125, playing: this.wantsToPlay }) : this.fail(),
        );
    }
    /** From here it neither plays nor seeks, until it is given a source again. */
    fail(fields) {
        this.report({ ...fields, isLoaded: false, playing: false, error: 'Source error' });
    }
    play() {
        this.requireAlive();
        this.wantsToPlay = true;
        if (!this.status.error) this.report({ playing: true });
    }
    pause() {
        this.requireAlive();
        this.wantsToPlay = false;
        if (this.status.playing) this.report({ playing: false });
    }
    async seekTo(currentTime) {
        this.requireAlive();
        if (this.status.error) return;
        if (currentTime > phone.audioEndsAt) this.fail({ currentTime });
        else this.report({ currentTime });
    }
    /** Only takes the player off the module's list. It lives, and plays, on. */
    remove() {
        this.requireAlive();
        this.removed = true;
    }
    release() {
        this.status = { ...this.status, playing: false };
        this.released = true;
    }
}

export const audio = {
    setAudioModeAsync: async () => undefined,
    createAudioPlayer: () => phone.players[phone.players.push(new Player()) - 1],
};
