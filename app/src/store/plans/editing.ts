import { limits } from '@inhopp/contract/limits';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand';
import { timing } from '@/config/timing';
import { onLeavingForeground } from '@/services/foreground';
import { newId } from '@/services/ids';
import { withoutId } from '@/utils/lists';
import { stopAll } from '@/utils/signal';
import { currentUser } from '../signIn';
import {
  blankBlock,
  counterpartOf,
  type Draft,
  type DraftBlock,
  type DraftDetails,
  sameDraft,
} from './draft';
import { dropDraft, findDraft, keepDraft } from './keptDrafts';

interface EditingState {
  draft: Draft;
  /** What the draft is compared with, to tell whether anything is unsaved. */
  saved: Draft;
  /** The `updatedAt` of the version that the draft is based on. It may be older than `saved`. */
  baseUpdatedAt?: string;
  /** The draft was left from an earlier visit. */
  restored: boolean;
  saveTried: boolean;
  /** Only one block shows its notes editor, since on a phone each is a web view. */
  openId?: string;
  /** The block whose title takes the focus as it appears. */
  addedId?: string;
}

export const hasUnsaved = ({ draft, saved }: EditingState): boolean => !sameDraft(draft, saved);

/** A draft whose author has not changed its concept takes that of the newer version. */
const withConceptOf = (newer: Draft, draft: Draft, baseConceptId?: string | null): Draft =>
  draft.conceptId === baseConceptId && newer.conceptId && newer.conceptId !== baseConceptId
    ? { ...draft, conceptId: newer.conceptId }
    : draft;

/** Keeps the open block open. A notes editor reads its text once, so new notes need a new id. */
function replacedBy(newer: Draft, { draft, openId }: EditingState): Partial<EditingState> {
  const open = draft.blocks.find(({ id }) => id === openId);
  const next = open && counterpartOf(open, draft, newer);
  if (!next || next.notesHtml !== open.notesHtml) return { draft: newer, openId: next?.id };
  const blocks = newer.blocks.map((block) => (block === next ? { ...next, id: open.id } : block));
  return { draft: { ...newer, blocks } };
}

/** One visit to the plan editor. Each field follows its own part, so typing redraws only that. */
export class Editing {
  readonly store: StoreApi<EditingState>;
  private readonly ownerId = currentUser()?.id;
  private pendingWrite: ReturnType<typeof setTimeout> | undefined;
  /** The draft that this visit found or left on the device. Any other is another tab's. */
  private onDevice: Draft | undefined;

  constructor(
    private readonly draftId: string,
    saved: Draft,
    updatedAt?: string,
  ) {
    const left = findDraft(draftId);
    this.onDevice = left?.draft;
    const restored = left !== undefined && !sameDraft(left.draft, saved);
    const { draft, baseUpdatedAt } = restored ? left : { draft: saved, baseUpdatedAt: updatedAt };
    this.store = createStore<EditingState>(() => ({
      draft: updatedAt ? withConceptOf(saved, draft, left?.baseConceptId) : draft,
      saved,
      baseUpdatedAt,
      restored,
      saveTried: false,
    }));
  }

  get state(): EditingState {
    return this.store.getState();
  }

  setDetails(details: Partial<DraftDetails>): void {
    this.store.setState({ draft: { ...this.state.draft, ...details } });
  }

  setBlock(id: string, fields: Partial<DraftBlock>): void {
    this.setBlocks(this.blocks.map((block) => (block.id === id ? { ...block, ...fields } : block)));
  }

  toggleBlock(id: string): void {
    this.store.setState({ openId: this.state.openId === id ? undefined : id });
  }

  addBlock(): void {
    const block = blankBlock();
    this.insertBlock(this.blocks.length, block, { openId: block.id, addedId: block.id });
  }

  /** False if the plan has no room for one more. */
  duplicateBlock(index: number): boolean {
    const block = this.blocks[index];
    const id = newId();
    return !!block && this.insertBlock(index + 1, { ...block, id }, { openId: id });
  }

  /** Returns a function that puts it back if there is room. The last block is not removed. */
  removeBlock(index: number): (() => boolean) | undefined {
    const block = this.blocks[index];
    if (!block || this.blocks.length === 1) return undefined;
    this.setBlocks(withoutId(this.blocks, block.id));
    return () => this.insertBlock(index, block);
  }

  moveBlock(from: number, to: number): void {
    const blocks = [...this.blocks];
    if (!blocks[from] || !blocks[to]) return;
    blocks.splice(to, 0, ...blocks.splice(from, 1));
    this.setBlocks(blocks);
  }

  /** Takes in a newer version of the plan. Unsaved work stays, and keeps its older base. */
  follow(saved: Draft, updatedAt: string): void {
    const draft = withConceptOf(saved, this.state.draft, this.state.saved.conceptId);
    if (sameDraft(saved, draft)) this.store.setState({ saved, draft, baseUpdatedAt: updatedAt });
    else if (hasUnsaved(this.state)) this.store.setState({ saved, draft });
    else this.store.setState({ saved, ...replacedBy(saved, this.state), baseUpdatedAt: updatedAt });
  }

  markSaveTried(): void {
    this.store.setState({ saveTried: true });
  }

  markSaved(saved: Draft, updatedAt: string): void {
    this.store.setState({ saved, baseUpdatedAt: updatedAt, restored: false });
    this.writeDraft();
  }

  /** Goes back to the saved version, which has this time. */
  discard(updatedAt?: string): void {
    this.store.setState({
      draft: this.state.saved,
      baseUpdatedAt: updatedAt,
      restored: false,
      saveTried: false,
      openId: undefined,
    });
    this.writeDraft();
  }

  /** Keeps unsaved work on the device, until the returned function is called. */
  keepOnDevice(): () => void {
    const flush = (): void => this.writeDraft();
    return stopAll(
      this.store.subscribe(({ draft }, before) => {
        if (draft !== before.draft) this.pendingWrite ??= setTimeout(flush, timing.draftWrite);
      }),
      onLeavingForeground(flush),
      flush,
    );
  }

  private get blocks(): DraftBlock[] {
    return this.state.draft.blocks;
  }

  private setBlocks(blocks: DraftBlock[], also?: Partial<EditingState>): void {
    this.store.setState({ draft: { ...this.state.draft, blocks }, ...also });
  }

  private insertBlock(index: number, block: DraftBlock, also?: Partial<EditingState>): boolean {
    if (this.blocks.length >= limits.blocks) return false;
    this.setBlocks([...this.blocks.slice(0, index), block, ...this.blocks.slice(index)], also);
    return true;
  }

  private writeDraft(): void {
    clearTimeout(this.pendingWrite);
    this.pendingWrite = undefined;
    if (currentUser()?.id !== this.ownerId) return;
    const { draft, saved, baseUpdatedAt } = this.state;
    if (hasUnsaved(this.state)) {
      this.onDevice = draft;
      const baseConceptId = saved.conceptId;
      keepDraft({ id: this.draftId, draft, baseUpdatedAt, baseConceptId }).catch(console.warn);
    } else if (isEqual(findDraft(this.draftId)?.draft, this.onDevice)) dropDraft(this.draftId);
  }
}
