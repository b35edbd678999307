/** Rounds up to a half star, which Music and some taggers can give. */
export const starsOutOf100 = (rating: number): number => Math.min(5, Math.ceil(rating / 10) / 2);

/** Where one to five stars begin in ID3's rating byte, as Windows reads it. */
const BYTE_STEPS = [1, 32, 96, 160, 224];

const ofByte = (rating: number): number => (rating > 255 ? 0 : BYTE_STEPS.filter((step) => rating >= step).length);

/** The smallest scale that holds the number: 5, 100 or 255. */
const ofAnyScale = (rating: number): number =>
    rating > 100 ? ofByte(rating) : starsOutOf100(Math.round(rating <= 5 ? rating * 20 : rating));

const ofFraction = (rating: number): number => ofAnyScale(rating <= 1 ? rating * 5 : rating);

/** Picard writes a plain RATING out of 1, and always with a decimal point. */
const ofPlainRating = (rating: number, hasPoint: boolean): number => (hasPoint ? ofFraction : ofAnyScale)(rating);

/** Stands for `RATING:name`, whatever the name. */
export const NAMED_RATING = 'rating:';

const SCALES: Record<string, (rating: number, hasPoint: boolean) => number> = {
    POPM: ofByte,
    POP: ofByte,
    rating: ofPlainRating,
    rate: ofPlainRating,
    fmps_rating: ofFraction,
    [NAMED_RATING]: ofFraction,
};

/** The ID3v2 frames, MP4 items and lower-case names under which a file's tags hold a rating. */
export const RATING_KEYS = Object.keys(SCALES);

/** The stars that the text under one of `RATING_KEYS` gives. 0 if it is not a number, as in RATING=explicit. */
export const starsIn = (key: string, text: string): number => {
    const number = text.trim().replace(',', '.');
    return Number(number) > 0 ? SCALES[key](Number(number), number.includes('.')) : 0;
};
