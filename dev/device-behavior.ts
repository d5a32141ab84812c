/** Shorter than a long press, and longer than a tap. */
const HOLD_DELAY_MS = 200;

/**
 * On a device, `onLayout` also fires when a view moves; react-native-web reports only a resize. The reorderable list
 * needs each row's position when a drag starts, so every view is reported again while a pointer is held down.
 */
function reportMovedViews(): void {
  const observers = new Map<Element, ResizeObserver>();

  window.ResizeObserver = class extends ResizeObserver {
    observe(target: Element, options?: ResizeObserverOptions): void {
      observers.set(target, this);
      super.observe(target, options);
    }

    unobserve(target: Element): void {
      observers.delete(target);
      super.unobserve(target);
    }
  };

  function observeAgain(): void {
    for (const [target, observer] of [...observers]) {
      observer.unobserve(target);
      if (target.isConnected) observer.observe(target);
    }
  }

  let timeoutId: number | undefined;
  addEventListener('pointerdown', () => (timeoutId = window.setTimeout(observeAgain, HOLD_DELAY_MS)), true);
  for (const type of ['pointerup', 'pointercancel']) addEventListener(type, () => clearTimeout(timeoutId), true);
}

/** On a device, a multi-line input grows with its text and a long press selects nothing. */
function addDeviceStyles(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content } body { user-select: none; overscroll-behavior: none }';
  document.head.append(style);
}

/** The list disables its scrolling when a row is lifted. A browser would still cancel the touch that is under way. */
function keepTouchDuringRowDrag(): void {
  function handleTouchMove(event: TouchEvent): void {
    const list = event.target instanceof Element && event.target.closest('[data-testid="task-list"]');
    if (list && event.cancelable && getComputedStyle(list).overflowY === 'hidden') event.preventDefault();
  }
  addEventListener('touchmove', handleTouchMove, { passive: false });
}

export function emulateDeviceBehavior(): void {
  reportMovedViews();
  addDeviceStyles();
  keepTouchDuringRowDrag();
}
