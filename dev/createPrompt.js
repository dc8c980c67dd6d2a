import { create } from 'zustand';

/** Connects a fake service, which awaits `requestChoice`, to a dialog that calls `usePrompt`. */
export function createPrompt() {
  const usePrompt = create(() => ({ isOpen: false, resolveChoice() {} }));

  function requestChoice() {
    return new Promise((resolve) => {
      usePrompt.setState({
        isOpen: true,
        resolveChoice(choice) {
          usePrompt.setState({ isOpen: false });
          resolve(choice);
        },
      });
    });
  }

  return { requestChoice, usePrompt };
}
