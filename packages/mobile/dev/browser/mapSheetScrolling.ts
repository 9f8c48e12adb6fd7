// A swipe over a resting map sheet expands it. This gives the wheel and the keyboard the same effect.
import { Subject, throttleTime } from 'rxjs';
import { i18next } from '../../src/i18n';

// A second press during the sheet's animation would collapse it again.
const ANIMATION_DURATION_MS = 800;

export function enableMapSheetScrolling(): void {
  const restingHandles$ = new Subject<Element>();
  restingHandles$
    .pipe(throttleTime(ANIMATION_DURATION_MS))
    // Unlike a MouseEvent, this has no coordinates that the handle could interpret as a drag.
    .subscribe(handle =>
      handle.dispatchEvent(new KeyboardEvent('click', { bubbles: true })),
    );

  function expandSheet(handle: Element | null): void {
    if (handle && handle.getBoundingClientRect().top > innerHeight / 4) {
      restingHandles$.next(handle);
    }
  }

  function handleWheel({ target, deltaY }: WheelEvent): void {
    const sheet = (target as Element).closest('[style*="column-reverse"]');
    if (sheet && deltaY > 0) {
      expandSheet(findHandle(sheet));
    }
  }

  // To reveal a focused control, the browser scrolls the sheet's container, which a phone never does.
  function handleScroll({ target }: Event): void {
    if (
      target instanceof Element &&
      target.scrollTop > 0 &&
      findHandle(target)
    ) {
      target.scrollTop = 0;
      expandSheet(findHandle(target));
    }
  }

  addEventListener('wheel', handleWheel, { capture: true });
  addEventListener('scroll', handleScroll, { capture: true });
}

function findHandle(container: Element): Element | null {
  return container.querySelector(
    `[aria-label="${i18next.t('map.resizeSheet')}"]`,
  );
}
