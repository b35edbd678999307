import { Caption } from '../components/Caption';
import { OptionRow } from '../components/OptionRow';
import { PillButton } from '../components/PillButton';
import { RowGroup } from '../components/RowGroup';
import { SeekBar } from '../components/SeekBar';
import { SheetFrame } from '../components/SheetFrame';
import { bylineOf } from '../content/trackWording';
import { shownTitle } from '../dedupe/trackKinds';
import { useAudition } from '../hooks/useAudition';
import { usePlayerShortcuts } from '../hooks/useShortcuts';
import type { Track } from '../types/track';

interface PlayerSheetProps {
    track: Track;
    onClose: () => void;
}

const whyMissing = ({ status, onComputer }: Track): string => {
    if (status === 'cloud') return 'This track is only in the cloud.';
    return onComputer ? 'Its file is on your computer.' : "Its file can't be found on this device.";
};

export const PlayerSheet = ({ track, onClose }: PlayerSheetProps) => {
    const { problem, playing, seconds, duration, toggle, seek } = useAudition(track);
    usePlayerShortcuts({ audition: toggle });
    return (
        <SheetFrame title={shownTitle(track)} onClose={onClose}>
            <Caption large>{bylineOf(track)}</Caption>
            {problem ? (
                <RowGroup>
                    {problem === 'missing' ? (
                        <OptionRow icon="unlink-outline" title="File missing" detail={whyMissing(track)} />
                    ) : (
                        <OptionRow
                            icon="alert-circle-outline"
                            title="This file can't be played"
                            detail="It may be damaged, or in a format that this device can't play."
                        />
                    )}
                </RowGroup>
            ) : (
                <>
                    <SeekBar seconds={seconds} duration={duration} onSeek={seek} />
                    <PillButton
                        tone="main"
                        icon={playing ? 'pause' : 'play'}
                        label={playing ? 'Pause' : 'Play'}
                        onPress={toggle}
                    />
                </>
            )}
        </SheetFrame>
    );
};
