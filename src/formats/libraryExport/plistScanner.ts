import { decodeXML } from 'entities/decode';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';
import { LIMITS, notAnExport, pastLimit } from './refusals';

export interface PlistVisitor {
    /** An element starts inside `depth` others. Returns whether its text is wanted. */
    open(tag: string, depth: number): boolean;
    close(tag: string, depth: number, text: string): void;
}

/**
 * Streams a property list's elements to a visitor, refusing XML that is ill-formed or past a limit. It drives
 * htmlparser2's tokenizer, since that library's parser silently repairs missing and stray closing tags.
 */
export class PlistScanner implements TokenizerCallbacks {
    /** Most text is not wanted, and without a JIT the tokenizer is nearly twice as fast when it leaves entities alone. */
    private readonly tokenizer = new Tokenizer({ xmlMode: true, decodeEntities: false }, this);
    private readonly openTags: string[] = [];
    /** The input from position `heldFrom` on. The tokenizer reports positions in the whole input. */
    private held = '';
    private heldFrom = 0;
    private readTo = 0;
    private valueFrom = 0;
    /** The wanted element's text so far, with its entities still encoded. */
    private text = '';
    private wanted = false;
    private phase: 'start' | 'doctype' | 'root' | 'end' = 'start';

    constructor(private readonly visitor: PlistVisitor) {}

    write(chunk: string): void {
        this.held += chunk;
        this.tokenizer.write(chunk);
        this.checkLength(this.heldFrom + this.held.length - 'last closing tag'.length);
        this.held = this.held.slice(this.readTo - this.heldFrom);
        this.heldFrom = this.readTo;
    }

    end(): void {
        if (this.phase === 'root') throw notAnExport('It is cut off before its end.');
        if (this.phase !== 'end') throw notAnExport('It is empty.');
    }

    private take(start: number, end: number): string {
        this.readTo = end;
        return this.held.slice(start - this.heldFrom, end - this.heldFrom);
    }

    private checkLength(position: number): void {
        if (position - this.valueFrom > LIMITS.valueLength) throw pastLimit('a value of more than 1 MB');
    }

    private closeTop(): void {
        const tag = this.openTags.pop() as string;
        this.visitor.close(tag, this.openTags.length, this.text.includes('&') ? decodeXML(this.text) : this.text);
        this.wanted = false;
        this.text = '';
        if (this.openTags.length === 0) this.phase = 'end';
    }

    onopentagname(start: number, end: number): void {
        const tag = this.take(start, end);
        const depth = this.openTags.length;
        if (depth === 0) {
            if (this.phase === 'end') throw notAnExport('More XML follows the end of the library.');
            if (tag !== 'plist') throw notAnExport('It is not a property list in UTF-8 XML.');
            this.phase = 'root';
        }
        if (depth >= LIMITS.depth) throw notAnExport('It is nested more than 32 levels deep.');
        if (this.wanted) throw notAnExport(`Its XML is damaged: <${this.openTags[depth - 1]}> is not closed.`);
        this.wanted = this.visitor.open(tag, depth);
        this.openTags.push(tag);
        this.valueFrom = end + 1;
    }

    onclosetag(start: number, end: number): void {
        const tag = this.take(start, end);
        if (tag !== this.openTags[this.openTags.length - 1]) {
            throw notAnExport(`Its XML is damaged: </${tag.slice(0, 20)}> is out of place.`);
        }
        this.checkLength(start - '</'.length);
        this.valueFrom = end;
        this.closeTop();
    }

    onselfclosingtag(): void {
        this.closeTop();
    }

    ontext(start: number, end: number): void {
        if (this.wanted) this.text += this.take(start, end);
        else if (this.phase === 'start' && this.take(start, end).trim()) throw notAnExport('It is not XML.');
        else this.readTo = end;
    }

    oncdata(start: number, end: number, closerLength: number): void {
        const text = this.take(start, end - closerLength);
        if (this.wanted) this.text += text.replaceAll('&', '&amp;');
    }

    /** What a DOCTYPE declares is passed over, so its entities stay as they are written and nothing is fetched. */
    ondeclaration(): void {
        if (this.phase === 'start') this.phase = 'doctype';
    }

    onattribdata(): void {}
    onattribentity(): void {}
    onattribend(): void {}
    onattribname(): void {}
    oncomment(): void {}
    onend(): void {}
    onopentagend(): void {}
    onprocessinginstruction(): void {}
    ontextentity(): void {}
}
