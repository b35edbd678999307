import { create } from 'zustand';
import type { Track } from '../types/track';

interface Browsing {
    /** The list that Track Info was opened from. */
    tracks: readonly Track[];
    /** A request for Library to scroll to a track. Each is a new object, so the same track can be asked for twice. */
    reveal: { trackId: string } | null;
}

export const useBrowsing = create<Browsing>(() => ({ tracks: [], reveal: null }));
