import { createUserStore } from '@/utils/createUserStore';

/** Review notes that the server has not stored yet, by application ID. They survive a restart. */
export const useNoteDraftStore = createUserStore('noteDrafts', (set) => ({
  drafts: {},
  setDraft: (id, text) => set(({ drafts }) => ({ drafts: { ...drafts, [id]: text } })),
  /** Removes the draft of `id`, unless it has changed from `text`. */
  removeDraft: (id, text) =>
    set(({ drafts }) => {
      const { [id]: currentText, ...otherDrafts } = drafts;
      return { drafts: currentText === text ? otherDrafts : drafts };
    }),
}));
