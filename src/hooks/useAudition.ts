import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { openTrackUri } from '../store/actions/audition';
import type { Track } from '../types/track';

/** Plays a track from mount to unmount. */
export const useAudition = (track: Track) => {
    const player = useRef<AudioPlayer | null>(null);
    const [status, setStatus] = useState<AudioStatus | null>(null);
    const [problem, setProblem] = useState<'missing' | 'unplayable' | null>(null);

    useEffect(() => {
        let closed = false;
        let stop = (): void => undefined;

        const start = async (): Promise<void> => {
            await setAudioModeAsync({ playsInSilentMode: true });
            const opened = await openTrackUri(track);
            if (!opened) return setProblem('missing');
            if (closed) return opened.release();

            const audio = (player.current = createAudioPlayer(null, { updateInterval: 250 }));
            let started = false;
            // A load error arrives as a status, so the listener must be there before the file is.
            const listening = audio.addListener('playbackStatusUpdate', (next) => {
                if (next.error && next.currentTime > 0) {
                    // The file plays, but not here, as past the end of one that is cut off. A player that has failed
                    // takes no seek until it is loaded again.
                    audio.pause();
                    return audio.replace({ uri: opened.uri });
                }
                setStatus(next);
                if (next.error) setProblem('unplayable');
                else if (next.isLoaded && !started) {
                    started = true;
                    audio.play();
                }
            });
            stop = () => {
                listening.remove();
                audio.pause();
                // `remove` only takes it off the module's list. `release` frees the native player.
                audio.remove();
                audio.release();
                opened.release();
            };
            audio.replace({ uri: opened.uri });
        };
        start().catch(() => setProblem('unplayable'));

        return () => {
            closed = true;
            player.current = null;
            stop();
        };
    }, [track]);

    const { playing = false, currentTime: seconds = 0, duration = 0 } = status ?? {};
    const seek = async (to: number): Promise<void> => player.current?.seekTo(to).catch(() => undefined);
    const toggle = (): void => {
        if (playing) return player.current?.pause();
        if (duration > 0 && duration - seconds < 0.1) void seek(0);
        player.current?.play();
    };
    return { problem, playing, seconds, duration, toggle, seek };
};
