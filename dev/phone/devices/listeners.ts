import type { Unsubscribe } from '../../../app/src/core/devices';

export class Listeners<Event> {
  private readonly all = new Set<(event: Event) => void>();

  readonly add = (listener: (event: Event) => void): Unsubscribe => {
    this.all.add(listener);
    return () => this.all.delete(listener);
  };

  tell(event: Event): void {
    for (const listener of [...this.all]) listener(event);
  }
}
