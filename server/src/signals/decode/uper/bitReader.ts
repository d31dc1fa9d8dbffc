/** Reads bits, the most significant first, and throws rather than read past the end. */
export class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  flag() {
    const at = this.advance(1);
    return (this.bytes[at >> 3]! & (0x80 >> (at & 7))) !== 0;
  }

  /** An unsigned number of up to 32 bits. */
  unsigned(width: number): number {
    // Shifts work on 32 bits, and the number may start 7 bits into a byte.
    if (width > 24) return this.unsigned(width - 16) * 0x10000 + this.unsigned(16);
    const start = this.advance(width);
    const end = start + width;
    let window = 0;
    for (let byte = start >> 3; byte << 3 < end; byte++) window = (window << 8) | this.bytes[byte]!;
    return (window >>> (-end & 7)) & ((1 << width) - 1);
  }

  /** `count` numbers of up to 8 bits each. Nothing is allocated for a count that is not there. */
  units(count: number, width: number) {
    this.require(count * width);
    const units = Buffer.allocUnsafe(count);
    for (let index = 0; index < count; index++) units[index] = this.unsigned(width);
    return units;
  }

  /** Whether every whole byte that is left is zero. */
  onlyPaddingLeft() {
    return this.bytes.findLastIndex((byte) => byte !== 0) * 8 < this.position;
  }

  private require(width: number) {
    if (this.position + width > this.bytes.length * 8) throw new Error('it is cut short');
  }

  private advance(width: number) {
    this.require(width);
    const start = this.position;
    this.position += width;
    return start;
  }
}
