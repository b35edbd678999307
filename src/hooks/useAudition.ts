import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { openedEngine } from '../store/session';

/** Plays a track from mount to unmount. */
export const useAudition = (trackId: string) => {
    const player = useRef<AudioPlayer | null>(null);
    const [status, setStatus] = useState<AudioStatus | null>(null);
    const [missing, setMissing] = useState(false);

    useEffect(() => {
        let closed = false;
        let stop = (): void => undefined;

        const start = async (): Promise<void> => {
            const { catalog, files } = openedEngine();
            const track = catalog.get('tracks', trackId);
            const place = track && catalog.placeOf(track);
            if (!place || (await files.sizeOf(place)) === null) throw new Error('File missing');
            await setAudioModeAsync({ playsInSilentMode: true });
            const loan = await files.lend(place);
            if (closed) return loan.release();

            const audio = (player.current = createAudioPlayer(null, { updateInterval: 250 }));
            let started = false;
            // A load error arrives as a status, so the listener must be there before the file is.
            const listening = audio.addListener('playbackStatusUpdate', (next) => {
                setStatus(next);
                if (next.error) setMissing(true);
                else if (next.isLoaded && !started) {
                    started = true;
                    audio.play();
                }
            });
            stop = () => {
                listening.remove();
                audio.pause();
                audio.remove();
                loan.release();
            };
            audio.replace({ uri: loan.uri });
        };
        start().catch(() => setMissing(true));

        return () => {
            closed = true;
            player.current = null;
            stop();
        };
    }, [trackId]);

    const { playing = false, currentTime: seconds = 0, duration = 0 } = status ?? {};
    const seek = (to: number): void => void player.current?.seekTo(to);
    const toggle = (): void => {
        if (playing) return player.current?.pause();
        if (duration > 0 && duration - seconds < 0.1) seek(0);
        player.current?.play();
    };
    return { missing, playing, seconds, duration, toggle, seek };
};
