/**
 * On a phone, onLayout also fires when a view moves. react-native-web builds it on ResizeObserver,
 * so a list would keep outdated row offsets after rows above them were added or removed.
 */
function reportMovedChildren() {
  window.ResizeObserver = class extends window.ResizeObserver {
    constructor(callback) {
      super((entries, observer) => {
        callback(entries, observer);
        const children = entries.flatMap(({ target }) => [...target.children]);
        // Observing an element anew reports it once.
        for (const child of children.filter((element) => observer.targets.has(element))) {
          observer.unobserve(child);
          observer.observe(child);
        }
      });
      this.targets = new WeakSet();
    }

    observe(target, options) {
      this.targets.add(target);
      super.observe(target, options);
    }

    unobserve(target) {
      this.targets.delete(target);
      super.unobserve(target);
    }
  };
}

/** A browser decides when a touch starts that it will scroll, and then cancels the drag. */
function disableScrollOnDragHandles() {
  const textContent = '[data-testid^="drag-handle"] { touch-action: none; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

/** Gives a browser the two behaviors of native views that drag to reorder depends on. */
export function enableBrowserDragging() {
  reportMovedChildren();
  disableScrollOnDragHandles();
}
