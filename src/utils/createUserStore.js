import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { addUserChangeListener, userStorage } from './userStorage';

/**
 * Creates a zustand store that is persisted for the signed-in user and reset when the session ends.
 * @template State
 * @param {string} name The storage key.
 * @param {import('zustand').StateCreator<State>} initializer
 * @param {Partial<import('zustand/middleware').PersistOptions<State>>} [persistOptions] A change in
 *   the stored shape passes a higher `version` with `migrate`.
 */
export function createUserStore(name, initializer, persistOptions) {
  const storage = createJSONStorage(() => userStorage);
  const store = create(persist(initializer, { name, storage, version: 1, ...persistOptions }));

  addUserChangeListener((userId) => {
    if (userId === null) store.setState(store.getInitialState(), true);
    else store.persist.rehydrate();
  });
  return store;
}
