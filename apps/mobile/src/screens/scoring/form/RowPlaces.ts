const ESTIMATED_HEIGHT = 170;
/** A jump holds its row in place until no row has been measured for this long. */
const SETTLE_MS = 500;
/** Jumps shorter than this glide; longer ones cut. */
const GLIDE_DISTANCE = 1200;
/** A row with less than this showing is no longer the top one. */
const SLIVER = 40;

type Scroll = (to: { offset: number; animated: boolean }) => void;

/**
 * Lets a virtualised list of uneven rows jump to one that it has never drawn. The list is told a
 * guess for each row that is not yet measured; as the rows around the target appear and the
 * guesses are corrected, the target is put back at the top.
 */
export class RowPlaces {
  private readonly heights = new Map<string | undefined, number>();
  private keys: readonly string[] = [];
  private offsets: number[] | null = null;
  private scrolled = 0;
  private held: { row: number; animated: boolean; scroll: Scroll } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  layoutOf(
    keys: readonly string[],
    index: number
  ): { index: number; length: number; offset: number } {
    if (keys !== this.keys) [this.keys, this.offsets] = [keys, null];
    return { index, length: this.heightOf(index), offset: this.offsetOf(index) };
  }

  measure(key: string, height: number): void {
    // A screen that is covered by another measures as nothing on the web.
    if (height === 0 || height === this.heights.get(key)) return;
    this.heights.set(key, height);
    this.offsets = null;
    this.hold();
  }

  jumpTo(row: number, scroll: Scroll): void {
    const animated = Math.abs(this.offsetOf(row) - this.scrolled) < GLIDE_DISTANCE;
    this.held = { row, animated, scroll };
    this.hold();
  }

  /** Answers the row now at the top, or null while it is a jump that moves the list. */
  scrolledTo(offset: number): number | null {
    this.scrolled = Math.max(0, offset);
    return this.held ? null : this.allOffsets().findLastIndex(top => top <= this.scrolled + SLIVER);
  }

  release(): void {
    this.held = null;
    clearTimeout(this.timer);
  }

  private hold(): void {
    if (!this.held) return;
    const { row, animated, scroll } = this.held;
    scroll({ offset: this.offsetOf(row), animated });
    clearTimeout(this.timer);
    if (this.heights.has(this.keys[row])) this.timer = setTimeout(() => this.release(), SETTLE_MS);
  }

  private heightOf(row: number): number {
    return this.heights.get(this.keys[row]) ?? ESTIMATED_HEIGHT;
  }

  private offsetOf(row: number): number {
    return this.allOffsets()[row] ?? 0;
  }

  private allOffsets(): number[] {
    let bottom = 0;
    return (this.offsets ??= this.keys.map((_, row) => {
      const top = bottom;
      bottom += this.heightOf(row);
      return top;
    }));
  }
}
