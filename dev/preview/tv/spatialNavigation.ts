import {getNextFocus} from '@bbc/tv-lrud-spatial';
import type {Unsubscribe} from '../../../src/native/Subscription';

interface FocusGuide {
  /** Focus that enters the guide goes to the child that had it last. */
  autoFocus: boolean;
  trappedKeys: Record<string, boolean>;
  lastFocusedElement?: HTMLElement;
}

const guides = new Map<HTMLElement, FocusGuide>();

export function registerFocusGuide(
  element: HTMLElement,
  guide: FocusGuide,
): Unsubscribe {
  guides.set(element, guide);
  return () => guides.delete(element);
}

export function findTopModal(): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>('[aria-modal=true]')].at(
    -1,
  );
}

/** Moves focus as Android does for a D-pad press. */
export function moveFocus({key, keyCode}: KeyboardEvent): void {
  document
    .querySelectorAll('[aria-hidden]')
    .forEach(element =>
      element.classList.toggle('lrud-ignore', element.ariaHidden === 'true'),
    );
  const current =
    document.activeElement === document.body
      ? null
      : (document.activeElement as HTMLElement);
  let target = getNextFocus(current, keyCode, findTopModal() ?? document.body);
  if (!target) {
    return;
  }
  for (const [element, guide] of guides) {
    const hasCurrent = element.contains(current);
    const hasTarget = element.contains(target);
    if (hasCurrent && !hasTarget) {
      if (guide.trappedKeys[key]) {
        return;
      }
      guide.lastFocusedElement = current ?? undefined;
    }
    if (
      !hasCurrent &&
      hasTarget &&
      guide.autoFocus &&
      guide.lastFocusedElement?.isConnected
    ) {
      target = guide.lastFocusedElement;
    }
  }
  target.focus({preventScroll: true});
}
