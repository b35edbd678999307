import { OptionRow, type OptionRowProps } from '../components/controls/OptionRow';
import { PillButton } from '../components/controls/PillButton';
import { SeekBar } from '../components/controls/SeekBar';
import { Caption } from '../components/display/Caption';
import { RowGroup } from '../components/display/RowGroup';
import { SheetFrame } from '../components/overlays/SheetFrame';
import { bylineOf } from '../content/trackWording';
import { kindOf, shownTitle } from '../dedupe/trackKinds';
import { useAudition } from '../hooks/useAudition';
import { usePlayerShortcuts } from '../hooks/useShortcuts';
import type { Track } from '../types/track';

interface PlayerSheetProps {
    track: Track;
    onClose: () => void;
}

const whyNoFile = (track: Track): OptionRowProps => {
    const detail = 'Only a file on this device can be played here.';
    if (kindOf(track) === 'cloud') return { icon: 'cloud-outline', title: 'In the cloud', detail };
    if (kindOf(track) === 'computer') return { icon: 'laptop-outline', title: 'On your computer', detail };
    return { icon: 'unlink-outline', title: 'File missing', detail: "Its file can't be found on this device." };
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
                        <OptionRow {...whyNoFile(track)} />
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
