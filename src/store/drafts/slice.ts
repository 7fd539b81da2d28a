import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { type DraftLine, type DraftOrder, serializePrice } from '../../domain/draft';
import type { PricedLine } from '../../domain/draftPricing';
import type { Order } from '../../services/api/schema';

export type SaveStatus = 'saved' | 'failed';

interface DraftsState {
  byId: Record<string, DraftOrder>;
  /** Orders that the store made from drafts, by draft id. Such a draft stays until staff have seen its order. */
  placedOrders: Record<string, Order>;
  /** The drafts whose submit is in progress. */
  submittingIds: string[];
  saveStatus: SaveStatus;
  /** Stored drafts that could not be read. They are left in storage. */
  unreadableCount: number;
}

type DraftFields = Pick<DraftOrder, 'brandId' | 'zone' | 'note' | 'lines' | 'cartLastActivity'>;
type DraftEdit<T> = PayloadAction<T & { draftId: string; updatedAt: string }>;

const initialState: DraftsState = {
  byId: {},
  placedOrders: {},
  submittingIds: [],
  saveStatus: 'saved',
  unreadableCount: 0,
};

/** Builds a case reducer that replaces fields of one draft and stamps it with the time of the edit. */
function createEditReducer<T>(getChangedFields: (draft: DraftOrder, payload: T) => Partial<DraftFields>): {
  prepare: (payload: T & { draftId: string }) => Pick<DraftEdit<T>, 'payload'>;
  reducer: (state: DraftsState, action: DraftEdit<T>) => void;
} {
  return {
    prepare: (payload) => ({ payload: { ...payload, updatedAt: new Date().toISOString() } }),
    reducer(state, { payload }) {
      const draft = current(state).byId[payload.draftId];
      if (draft)
        state.byId[draft.id] = {
          ...draft,
          ...getChangedFields(draft, payload),
          updatedAt: payload.updatedAt,
        };
    },
  };
}

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    restoreDrafts(state, { payload }: PayloadAction<{ drafts: DraftOrder[]; unreadableCount: number }>) {
      state.byId = Object.fromEntries(payload.drafts.map((draft) => [draft.id, draft]));
      state.unreadableCount = payload.unreadableCount;
    },
    addDraft(state, { payload: draft }: PayloadAction<DraftOrder>) {
      state.byId[draft.id] = draft;
    },
    deleteDraft(state, { payload: draftId }: PayloadAction<string>) {
      delete state.byId[draftId];
      delete state.placedOrders[draftId];
    },
    updateDraft: createEditReducer<{ fields: Partial<DraftFields> }>((_draft, { fields }) => fields),
    /** Inserts `line` at `index`, by default the end. It does nothing if the product already has a line. */
    insertLine: createEditReducer<{ line: DraftLine; index?: number }>(
      ({ lines }, { line, index = lines.length }) =>
        lines.some(({ productId }) => productId === line.productId)
          ? {}
          : { lines: [...lines.slice(0, index), line, ...lines.slice(index)] },
    ),
    setLineQty: createEditReducer<{ productId: number; qty: number }>(({ lines }, { productId, qty }) => ({
      lines: lines.map((line) => (line.productId === productId ? { ...line, qty } : line)),
    })),
    removeLine: createEditReducer<{ productId: number }>(({ lines }, { productId }) => ({
      lines: lines.filter((line) => line.productId !== productId),
    })),
    /** Records that staff have seen the prices of `repricedLines`. */
    acceptPrices: createEditReducer<{ repricedLines: PricedLine[] }>(({ lines }, { repricedLines }) => {
      const pricesByProductId = new Map(
        repricedLines.map(({ product, price }) => [product.id, serializePrice(price)]),
      );
      return { lines: lines.map((line) => ({ ...line, ...pricesByProductId.get(line.productId) })) };
    }),
    startSubmit(state, { payload: draftId }: PayloadAction<string>) {
      state.submittingIds.push(draftId);
      const draft = state.byId[draftId];
      if (draft) draft.isPossiblySubmitted = true;
    },
    markNotSubmitted(state, { payload: draftId }: PayloadAction<string>) {
      const draft = state.byId[draftId];
      if (draft) draft.isPossiblySubmitted = false;
    },
    endSubmit(state, { payload: draftId }: PayloadAction<string>) {
      state.submittingIds = state.submittingIds.filter((id) => id !== draftId);
    },
    recordPlacedOrder(state, { payload }: PayloadAction<{ draftId: string; order: Order }>) {
      if (state.byId[payload.draftId]) state.placedOrders[payload.draftId] = payload.order;
    },
    setSaveStatus(state, { payload }: PayloadAction<SaveStatus>) {
      state.saveStatus = payload;
    },
  },
});

export const {
  restoreDrafts,
  addDraft,
  deleteDraft,
  updateDraft,
  insertLine,
  setLineQty,
  removeLine,
  acceptPrices,
  startSubmit,
  markNotSubmitted,
  endSubmit,
  recordPlacedOrder,
  setSaveStatus,
} = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;
