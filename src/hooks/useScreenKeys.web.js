import { useEffect, useRef } from 'react';
import { useIsInView } from './useIsInView';

/**
 * Brings the keyboard to a screen that comes into view: to the link by which it was left, or else
 * to its title, which a screen reader then announces.
 */
export function useScreenKeys({ header }) {
  const isInView = useIsInView();
  const leftBy = useRef(null);
  useEffect(() => {
    if (!isInView) return undefined;
    const screen = header.current.parentElement;
    // The navigator uncovers a screen only after saying that it is in view.
    const frame = requestAnimationFrame(() => {
      const focused = document.activeElement;
      if (focused.matches('input, textarea') && focused.offsetParent) return;
      const target = screen.contains(leftBy.current) ? leftBy.current : screen.querySelector('h1');
      target?.focus({ preventScroll: true });
    });
    return () => {
      cancelAnimationFrame(frame);
      leftBy.current = document.activeElement.closest('a');
    };
  }, [isInView, header]);
}
