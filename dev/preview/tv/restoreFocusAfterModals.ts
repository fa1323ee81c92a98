/** On Android a Modal is its own window, so the screen below it keeps its focus. */
export function restoreFocusAfterModals(root: HTMLElement): void {
  let lastFocusedElement: HTMLElement | undefined;
  root.addEventListener('focusin', event => {
    lastFocusedElement = event.target as HTMLElement;
  });
  // react-native-web mounts each Modal as a child of the body.
  new MutationObserver(() => {
    if (document.activeElement === document.body) {
      lastFocusedElement?.focus({preventScroll: true});
    }
  }).observe(document.body, {childList: true});
}
