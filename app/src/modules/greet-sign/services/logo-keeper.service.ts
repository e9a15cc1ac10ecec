import { createSelector } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../../core/devices';
import { selectOffline } from '../../../core/health.slice';
import type { Shelf } from '../../../core/shelf';
import type { Shift } from '../../../core/shift';
import { carryOn } from '../../../core/turns';
import { selectCompany } from '../../account/store/account.slice';
import {
  selectCurrentTrip,
  selectOffers,
  selectUpcoming,
} from '../../trips/store/trips.selector';
import type { Logo } from '../logo-file';
import { logoRepository } from '../repositories/logo.repository';
import { signBrand } from '../sign-brand';

export const MAX_KEPT_LOGOS = 8;
const RETRY_MS = 5 * 60_000;

/** The addresses of the logos that will be needed soonest. */
const selectWanted = createSelector(
  [selectCurrentTrip, selectUpcoming, selectOffers, selectCompany],
  (current, upcoming, offers, operator) => {
    const urls = [current ?? [], upcoming, offers]
      .flat()
      .flatMap(trip => signBrand(trip, operator).logoUrl ?? []);
    return [...new Set(urls)].slice(0, MAX_KEPT_LOGOS);
  },
);

const selectWantedText = createSelector([selectWanted], urls => urls.join(' '));

/**
 * Saves logos ahead of time, for arrivals halls with no signal. It is no errand
 * of the shift, or a refresh would wait for a stranger's slow host.
 */
export class LogoKeeper {
  private readonly shelf: Shelf;
  private readonly hosts: ReturnType<typeof logoRepository>;
  /** Each logo is asked for once a launch, which picks up a new picture at an old address. */
  private readonly asked = new Set<string>();
  private cancelRetry: Unsubscribe = carryOn;
  private ended = false;

  constructor(private readonly shift: Shift) {
    this.shelf = shift.cache.within('logos');
    this.hosts = logoRepository(shift.devices.network);
  }

  start(): void {
    const { shift } = this;
    const update = (): void => this.update();
    shift.watch(selectWantedText, update);
    shift.watch(selectOffline, offline => offline || update());
    shift.onEnd(
      shift.devices.presence.onChange(inFront => inFront && update()),
    );
    shift.onEnd(() => {
      this.ended = true;
      this.cancelRetry();
    });
    update();
  }

  async find(url: string): Promise<Logo | null> {
    return (await this.shelf.read<Logo>(url)) ?? this.hosts.download(url);
  }

  private isWanted(url: string): boolean {
    return this.shift.select(selectWanted).includes(url);
  }

  private update(): void {
    for (const url of this.shift.select(selectWanted)) {
      if (this.asked.has(url)) continue;
      this.asked.add(url);
      this.keep(url).catch(() => this.retryLater(url));
    }
  }

  private async keep(url: string): Promise<void> {
    const logo = await this.hosts.download(url);
    if (!logo) return;
    await this.shelf.write(url, logo);
    const unwanted = (await this.shelf.keys()).filter(
      kept => !this.isWanted(kept),
    );
    for (const kept of unwanted) this.asked.delete(kept);
    await this.shelf.remove(unwanted);
  }

  private retryLater(url: string): void {
    if (this.ended) return;
    this.asked.delete(url);
    this.cancelRetry();
    this.cancelRetry = this.shift.devices.clock.after(RETRY_MS, () =>
      this.update(),
    );
  }
}
