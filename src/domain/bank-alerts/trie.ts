export const ROOT_NODE = 0;
/** No edge leads to the root, so its index also means "no child". */
export const NO_NODE = ROOT_NODE;

const SLOT_BITS = 15;
const SLOT_COUNT = 2 ** SLOT_BITS;
/** Half the slots stay empty, which keeps probe sequences short. */
const MAX_NODE_COUNT = SLOT_COUNT / 2;
const FIBONACCI_HASH_MULTIPLIER = 0x9e3779b1;

/**
 * A trie over UTF-16 code units whose edges share one open-addressing hash table. A Map per node
 * made lookups a third of the parser's time.
 */
export class Trie<Value> {
  private readonly edgeKeys = new Int32Array(SLOT_COUNT);
  private readonly edgeTargets = new Uint16Array(SLOT_COUNT);
  private readonly values: (Value | null)[] = [null];

  getChild(node: number, code: number): number {
    return this.edgeTargets[this.findSlot((node << 16) | code)] ?? NO_NODE;
  }

  getValue(node: number): Value | null {
    return this.values[node] ?? null;
  }

  /** Keeps the earlier value if `codes` was inserted before. */
  insert(codes: readonly number[], value: Value): void {
    let node = ROOT_NODE;
    for (const code of codes) {
      const child = this.getChild(node, code);
      node = child === NO_NODE ? this.addChild(node, code) : child;
    }
    this.values[node] ??= value;
  }

  private addChild(node: number, code: number): number {
    const child = this.values.push(null) - 1;
    if (child >= MAX_NODE_COUNT)
      throw new RangeError(`Trie exceeds ${MAX_NODE_COUNT} nodes; raise SLOT_BITS`);
    const key = (node << 16) | code;
    const slot = this.findSlot(key);
    this.edgeKeys[slot] = key;
    this.edgeTargets[slot] = child;
    return child;
  }

  /** The slot that holds `key`, or the empty one where it belongs. */
  private findSlot(key: number): number {
    let slot = Math.imul(key, FIBONACCI_HASH_MULTIPLIER) >>> (32 - SLOT_BITS);
    while (this.edgeKeys[slot] !== key && this.edgeTargets[slot] !== NO_NODE) {
      slot = (slot + 1) & (SLOT_COUNT - 1);
    }
    return slot;
  }
}
