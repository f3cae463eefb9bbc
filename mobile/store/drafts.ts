import type { InquiryInput } from '@csf/contract/inquiries/schemas';
import type { ReportContent } from '@csf/contract/reports/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { askBeforeUnload } from '@/services/device/unload';
import type { Vault } from '@/services/storage/types';
import { memberChanged } from './session';
import type { AppStore, AppThunk } from './store';

const NAME = 'inquiry-draft';

type InquiryDraft = Partial<InquiryInput>;

/** Written and not yet sent. */
interface Drafts {
  inquiry: InquiryDraft | null;
  /** An agent's unsaved text, by report. It speaks of a member, so it never reaches storage. */
  setAside: Partial<Record<string, ReportContent>>;
}

const initialState: Drafts = { inquiry: null, setAside: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    inquiryDrafted(state, { payload }: PayloadAction<InquiryDraft | null>) {
      state.inquiry = payload;
    },
    textSetAside(state, { payload }: PayloadAction<{ id: string; content?: ReportContent }>) {
      state.setAside[payload.id] = payload.content;
    },
  },
  extraReducers: (builder) => builder.addCase(memberChanged, () => initialState),
});

export const { inquiryDrafted, textSetAside } = draftsSlice.actions;

/** Text that is set aside ends with the page, so the browser asks first, on whichever screen. */
export function guardSetAside({ getState, subscribe }: AppStore): void {
  let release: (() => void) | undefined;
  subscribe(() => {
    const hasText = Object.values(getState().drafts.setAside).some(Boolean);
    if (hasText === Boolean(release)) return;
    release?.();
    release = hasText ? askBeforeUnload() : undefined;
  });
}

/** It names its member, because it outlives a sign-out that they did not choose. */
interface StoredDraft {
  memberId: string;
  inquiry: InquiryDraft | null;
}

export function loadInquiryDraft(vault: Vault): Promise<StoredDraft | null> {
  return vault
    .read(NAME)
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(() => null);
}

/** Storage that is full costs the copy, never the typing. */
export function saveInquiryDraft(vault: Vault, draft: StoredDraft): Promise<void> {
  return vault.write(NAME, JSON.stringify(draft)).catch(() => undefined);
}

export function keepInquiryDraft(inquiry: InquiryDraft | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { vault }) => {
    const { user } = getState().session;
    if (!user) return;
    dispatch(inquiryDrafted(inquiry));
    await saveInquiryDraft(vault, { memberId: user.id, inquiry });
  };
}
