interface Event {
  owner: object | null;
  at: number;
  run: () => unknown;
}

const untilIdle = () => new Promise(resolve => setImmediate(resolve));

/** Chance and time for one schedule. Whatever takes time waits here until it is picked. */
export class Scheduler {
  now = 0;
  /** While true, things go wrong. */
  stormy = true;
  readonly trace: string[] = [];
  private events: Event[] = [];

  constructor(private state: number) {}

  /** A linear congruential generator, of which only the high bits count. */
  random() {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return this.state / 2 ** 32;
  }

  pick<T>(choices: readonly T[]) {
    return choices[Math.floor(this.random() * choices.length)];
  }

  mishap(chance: number) {
    return this.stormy && this.random() < chance;
  }

  /** An event without an owner, such as a request on the wire, outlives a restart. */
  later(owner: object | null, run: () => unknown, delay = 0) {
    const event = { owner, at: this.now + delay, run };
    this.events.push(event);
    return () => void (this.events = this.events.filter(other => other !== event));
  }

  dropEventsOf(owner: object) {
    this.events = this.events.filter(event => event.owner !== owner);
  }

  /** Runs one of the events that are due, moving on in time if none is. False if none is left. */
  async step() {
    await untilIdle();
    if (this.events.length === 0) return false;
    this.now = Math.max(this.now + 20, Math.min(...this.events.map(event => event.at)));
    const event = this.pick(this.events.filter(({ at }) => at <= this.now));
    this.events = this.events.filter(other => other !== event);
    await event.run();
    return true;
  }
}
