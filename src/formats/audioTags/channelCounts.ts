/** Gives the next so many bits at each call, and zeros past the end. */
type BitReader = (count: number) => number;

const bitReader = (data: Uint8Array): BitReader => {
    let position = 0;
    return (count) => {
        let value = 0;
        for (const end = position + count; position < end; position++) {
            value = value * 2 + ((data[position >> 3] >> (7 - (position & 7))) & 1);
        }
        return value;
    };
};

/** By AAC's channel configuration. With 0, a program config element lists the channels. */
const AAC_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 8, 0, 0, 0, 7, 8, 24, 8, 0];
const PROGRAM_CONFIG = 5;
/** The two versions of HE-AAC, which name a second rate and the profile that they extend. */
const EXTENDING_PROFILES = [5, 29];
/** Later profiles, such as xHE-AAC, list their channels in other ways. */
const LAST_CLASSIC_PROFILE = 23;
/** By AC-3's audio coding mode, without the bass channel. */
const AC3_CHANNELS = [2, 1, 2, 3, 3, 4, 4, 5];

const programChannels = (bits: BitReader): number => {
    // Its tag, profile and sample rate.
    bits(10);
    const frontSideAndBack = bits(4) + bits(4) + bits(4);
    let channels = bits(2);
    // The counts of elements that hold no channel, and three optional mixdowns.
    bits(7);
    for (const length of [4, 4, 3]) if (bits(1)) bits(length);
    // Each element's first bit says whether it is a pair.
    for (let left = frontSideAndBack; left > 0; left--) channels += 1 + (bits(5) >> 4);
    return channels;
};

/** For AAC's AudioSpecificConfig. 0 if it doesn't say. */
export const aacConfigChannels = (config: Uint8Array): number => {
    const bits = bitReader(config);
    const readProfile = () => {
        const profile = bits(5);
        return profile === 31 ? 32 + bits(6) : profile;
    };
    const skipRate = () => bits(4) === 15 && bits(24);

    const profile = readProfile();
    skipRate();
    const configuration = bits(4);
    if (configuration > 0) return AAC_CHANNELS[configuration];
    if (EXTENDING_PROFILES.includes(profile)) {
        skipRate();
        readProfile();
    } else if (profile > LAST_CLASSIC_PROFILE) return 0;
    // Three flags, of which the second brings a delay.
    if (bits(2) & 1) bits(14);
    bits(1);
    return programChannels(bits);
};

/** For the first frame of AAC in ADTS. 0 if it doesn't say. */
export const adtsChannels = (frame: Uint8Array): number => {
    const configuration = ((frame[2] & 1) << 2) | (frame[3] >> 6);
    if (configuration > 0) return AAC_CHANNELS[configuration];
    const hasChecksum = (frame[1] & 1) === 0;
    const bits = bitReader(frame.subarray(hasChecksum ? 9 : 7));
    return bits(3) === PROGRAM_CONFIG ? programChannels(bits) : 0;
};

/** For the body of an MP4 file's dac3 box. */
export const ac3Channels = (config: Uint8Array): number => {
    const bits = bitReader(config);
    bits(10);
    return AC3_CHANNELS[bits(3)] + bits(1);
};

/** For the body of a dec3 box. Each dependent stream counts as one channel, which is the least that it adds. */
export const eac3Channels = (config: Uint8Array): number => {
    const bits = bitReader(config);
    bits(28);
    const channels = AC3_CHANNELS[bits(3)] + bits(1);
    bits(3);
    return channels + bits(4);
};
