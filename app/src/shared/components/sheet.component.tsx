import { createLazyComponent } from '../lazy-component';

/** Open for as long as it is rendered. Lazy, because it loads Reanimated and Gesture Handler. */
export const Sheet = createLazyComponent(
  async () => (await import('./sheet-overlay.component')).SheetOverlay,
);
