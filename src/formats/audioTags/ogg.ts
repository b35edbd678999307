import { MAX_ITEMS, MAX_MISSING_SECONDS, type AudioInfo, type Measurement } from './audioInfo';
import { hasRun, fillStart } from './byteRuns';
import type { ByteWindow } from './byteWindow';
import { readEndTags } from './endTags';
import { parseCodec, type OggCodec } from './oggCodecs';
import { hasSoundHeaders, samplesBefore } from './oggPackets';
import {
    bodyReader,
    countLostSamples,
    findLastPage,
    packetRanges,
    pageAfter,
    pageAt,
    readPages,
    type Page,
} from './oggPages';
import { unsupportedFormat } from './otherFormats';
import { readVorbisComments } from './vorbisComment';

const MAX_HEADER_PAGES = 16_384;

/** Streams that play together. A chained file has several links, one after another. */
interface Link {
    serials: Set<number>;
    video: boolean;
    /** The first audio stream. */
    serial: number;
    codec: OggCodec;
    /** That stream's first page, which names the codec. */
    firstPage: Page;
    /** Its pages after that, up to the first of audio. */
    headerPages: Page[];
    /** The last page of that stream before its audio. */
    lastHeader: Page;
    audioStart: number;
    /** The count of samples at which playing starts. */
    firstGranule: number;
}

/** Reads the header pages from `start`. Null if they name no audio that this can read. */
const readLink = async (file: ByteWindow, start: number): Promise<Link | null> => {
    const serials = new Set<number>();
    let audio: Pick<Link, 'serial' | 'codec' | 'firstPage' | 'lastHeader'> | null = null;
    let [video, audioStart] = [false, start];
    let page = await pageAt(file, start);
    for (; page?.startsStream && serials.size < MAX_ITEMS; page = await pageAfter(file, page)) {
        const id = await file.at(page.body, 64, 0);
        const codec = parseCodec(id);
        if (codec) audio ??= { serial: page.serial, codec, firstPage: page, lastHeader: page };
        video ||= id.has(0, '\x80theora');
        serials.add(page.serial);
        audioStart = page.end;
    }
    if (!audio) return null;

    const headerPages: Page[] = [];
    for (let count = 0; page && count < MAX_HEADER_PAGES; count++, page = await pageAfter(file, page)) {
        if (page.serial !== audio.serial) continue;
        // A short file can have its headers and its first audio on one page.
        headerPages.push(page);
        if (page.granule > 0) break;
        if (page.granule === 0) [audioStart, audio.lastHeader] = [page.end, page];
    }
    const firstGranule = (page ? await samplesBefore(file, page, audio.codec) : 0) + (audio.codec.preSkip ?? 0);
    return { ...audio, serials, video, headerPages, audioStart, firstGranule };
};

const measureLink = async (file: ByteWindow, link: Link, end: number): Promise<Measurement> => {
    const { codec, firstGranule } = link;
    const start = Math.min(link.audioStart, end);
    const secondsAt = (page: Page | null) => (page ? Math.max(0, page.granule - firstGranule) / codec.sampleRate : 0);
    const lastAudioPage = (before: number) =>
        findLastPage(file, { start, end: before }, ({ serial, granule }) => serial === link.serial && granule > 0);

    const dataEnd = await fillStart(file, { start, end });
    const last = await lastAudioPage(dataEnd);
    const isUnfinished = !last?.endsStream;
    // Junk in place of the last pages begins within the page before them.
    const lastWhole =
        last && (last.end > end || (isUnfinished && last.end < end)) ? await lastAudioPage(last.start) : last;
    const held = secondsAt(lastWhole);
    const heldRate = lastWhole ? (lastWhole.end - start) / held : (codec.nominalRate ?? 0) / 8;

    // Ogg gives no total length. A page that is cut off declares its own end, and whatever
    // stands in place of the last pages implies one by its size.
    const isFilled = isUnfinished && (await hasRun(file, [{ start: last?.body ?? start, end }]));
    const hasLostEnd = isFilled || (isUnfinished && end > (last?.end ?? start));
    const implied = hasLostEnd && heldRate > 0 ? (end - start) / heldRate : 0;
    const declared = Math.max((codec.declaredSamples ?? 0) / codec.sampleRate, secondsAt(last));
    const expected = codec.declaredSamples ? declared : Math.max(declared, implied);
    const truncated = !last || isFilled || expected - held > MAX_MISSING_SECONDS;
    return {
        seconds: truncated ? expected : held,
        bitsPerSecond: codec.nominalRate || (link.video ? 0 : heldRate * 8),
        truncated,
        ranges: [{ start, end: last?.endsStream && !link.video ? Math.min(last.end, end) : end }],
    };
};

/** Where the next link starts, or `end`. Only the headers of all the pages can tell. */
const findLinkEnd = async (file: ByteWindow, link: Link, end: number): Promise<number> => {
    const nextLinkFrom = async (start: number) => {
        let page = await pageAt(file, start);
        while (page && !page.startsStream) page = await pageAfter(file, page);
        return page?.start;
    };
    const next = await nextLinkFrom(link.audioStart);
    if (next !== undefined) return next;
    // A gap has broken the chain of pages.
    const last = (await readPages(file, { start: link.audioStart, end }, link.serial)).pop();
    return (last && (await nextLinkFrom(last.end))) ?? end;
};

/** Reads each link through, and gives what `work` makes of its audio pages and of the header page before them. */
const mapLinkPages = async <T>(
    file: ByteWindow,
    links: [Link, end: number][],
    work: (before: Page, pages: Page[], end: number) => T,
): Promise<T[]> => {
    const results: T[] = [];
    for (const [{ serial, lastHeader, audioStart }, end] of links) {
        results.push(work(lastHeader, await readPages(file, { start: audioStart, end }, serial), end));
    }
    return results;
};

export const readOgg = async (file: ByteWindow, start: number): Promise<AudioInfo> => {
    const first = await readLink(file, start);
    if (!first) throw unsupportedFormat('Ogg without Vorbis, Opus or FLAC audio');
    const read = bodyReader(file, first.headerPages);
    const tag = await readVorbisComments((offset, length) => read(first.codec.commentsAt + offset, length));

    const { start: tagsStart } = await readEndTags(file);
    const dataEnd = await fillStart(file, { start, end: tagsStart });
    const lastPage = await findLastPage(file, { start, end: dataEnd }, () => true);
    const parts: Measurement[] = [];
    const links: [Link, number][] = [];
    for (let link: Link | null = first; link && parts.length < MAX_ITEMS;) {
        const isLast = !lastPage || link.serials.has(lastPage.serial);
        const end: number = isLast ? tagsStart : await findLinkEnd(file, link, tagsStart);
        parts.push(await measureLink(file, link, end));
        links.push([link, end]);
        link = await readLink(file, end);
    }
    const seconds = parts.reduce((sum, part) => sum + part.seconds, 0);
    return {
        format: first.codec.format,
        tags: [tag],
        channels: Math.max(...links.map(([{ codec }]) => codec.channels)),
        video: first.video,
        seconds,
        bitsPerSecond: seconds
            ? parts.reduce((sum, part) => sum + part.bitsPerSecond * part.seconds, 0) / seconds
            : parts[0].bitsPerSecond,
        truncated: parts.some((part) => part.truncated),
        ranges: parts.flatMap((part) => part.ranges),
        ownBytes: async () => (await mapLinkPages(file, links, packetRanges)).flat(),
        gapSeconds: async () => {
            for (const [{ firstPage, headerPages, codec }] of links) {
                if (!(await hasSoundHeaders(file, [firstPage, ...headerPages], codec))) return Infinity;
            }
            const lost = await mapLinkPages(file, links, countLostSamples);
            return links.reduce((sum, [{ codec }], index) => sum + lost[index] / codec.sampleRate, 0);
        },
    };
};
