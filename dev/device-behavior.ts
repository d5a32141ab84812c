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

/**
 * On a device, a multi-line input grows with its text and a long press selects nothing. An input that fades in can also
 * take the focus, whereas Reanimated mounts it hidden in a browser.
 */
function addDeviceStyles(): void {
  const style = document.createElement('style');
  style.textContent = `
    textarea { field-sizing: content }
    body { user-select: none; overscroll-behavior: none }
    [style*="visibility: hidden"] { visibility: visible !important }`;
  document.head.append(style);
}

/** A lifted row disables its list's scrolling, and a lifted bar has its own view. */
function isDragging(): boolean {
  const list = document.querySelector('[data-testid="task-list"]');
  const isRowLifted = list !== null && getComputedStyle(list).overflowY === 'hidden';
  return isRowLifted || document.querySelector('[data-testid="gantt-lifted-bar"]') !== null;
}

/** On a device, a drag keeps its touch. A browser would start to scroll and cancel it. */
function keepTouchDuringDrag(): void {
  function handleTouchMove(event: TouchEvent): void {
    if (event.cancelable && isDragging()) event.preventDefault();
  }
  addEventListener('touchmove', handleTouchMove, { passive: false });
}

/** On a device, a drag cancels the press under it. A browser would send a click if the pointer has not moved. */
function cancelClickAfterDrag(): void {
  let wasDragging = false;
  addEventListener('pointerup', () => (wasDragging = isDragging()), true);
  addEventListener('keydown', () => (wasDragging = false), true);
  addEventListener('click', (event) => wasDragging && event.stopPropagation(), true);
}

export function emulateDeviceBehavior(): void {
  reportMovedViews();
  addDeviceStyles();
  keepTouchDuringDrag();
  cancelClickAfterDrag();
}
