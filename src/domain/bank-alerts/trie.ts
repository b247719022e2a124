const ROOT_NODE = 0;

const SLOT_BITS = 16;
const SLOT_COUNT = 2 ** SLOT_BITS;
/** Half the slots stay empty, which keeps probe sequences short. */
const MAX_NODE_COUNT = SLOT_COUNT / 2;
const FIBONACCI_HASH_MULTIPLIER = 0x9e3779b1;

/**
 * A trie over UTF-16 code units whose edges share one open-addressing hash table. A Map per node
 * made lookups a third of the parser's time.
 */
export class Trie<Value> {
  /** No edge leads to the root, so its index also means "no child". */
  readonly root = ROOT_NODE;
  /** Per node, the edge that leads to it: the parent in the high half, the code unit in the low. */
  private readonly edgeKeys = new Int32Array(MAX_NODE_COUNT + 1).fill(-1);
  private readonly slots = new Uint16Array(SLOT_COUNT);
  private readonly values: (Value | null)[] = [null];

  /** The root if `node` has no edge for `code`. */
  getChild(node: number, code: number): number {
    const key = (node << 16) | code;
    // The nodes of one insertion are consecutive, so most lookups need no hashing.
    if (this.edgeKeys[node + 1] === key) return node + 1;
    return this.slots[this.findSlot(key)] ?? ROOT_NODE;
  }

  getValue(node: number): Value | null {
    return this.values[node] ?? null;
  }

  /** Keeps the earlier value if `codes` was inserted before. */
  insert(codes: readonly number[], value: Value): void {
    let node = ROOT_NODE;
    for (const code of codes) {
      const child = this.getChild(node, code);
      node = child === ROOT_NODE ? this.addChild(node, code) : child;
    }
    this.values[node] ??= value;
  }

  private addChild(node: number, code: number): number {
    const child = this.values.push(null) - 1;
    if (child >= MAX_NODE_COUNT)
      throw new RangeError(`Trie exceeds ${MAX_NODE_COUNT} nodes; raise SLOT_BITS`);
    const key = (node << 16) | code;
    this.slots[this.findSlot(key)] = child;
    this.edgeKeys[child] = key;
    return child;
  }

  /** The slot of the node with the edge `key`, or the empty one where it belongs. */
  private findSlot(key: number): number {
    let slot = Math.imul(key, FIBONACCI_HASH_MULTIPLIER) >>> (32 - SLOT_BITS);
    for (;;) {
      const node = this.slots[slot] ?? ROOT_NODE;
      if (node === ROOT_NODE || this.edgeKeys[node] === key) return slot;
      slot = (slot + 1) & (SLOT_COUNT - 1);
    }
  }
}
