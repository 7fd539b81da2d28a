import type { Customer } from '../../../services/api/schema';
import { selectDraft } from '../../../store/drafts/selectors';
import { deleteDraft } from '../../../store/drafts/slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useStartDraft } from './useStartDraft';

/** Returns a function that moves the draft's contents to another customer, or undefined without a draft. */
export function useTransferDraft(draftId: string | undefined): ((customer: Customer) => void) | undefined {
  const dispatch = useAppDispatch();
  const startDraft = useStartDraft();
  const draft = useAppSelector((state) => (draftId === undefined ? undefined : selectDraft(state, draftId)));
  if (!draft) return undefined;

  return (customer) => {
    const isStarted = startDraft(customer, { lines: draft.lines, note: draft.note });
    if (isStarted) dispatch(deleteDraft(draft.id));
  };
}
