const USER_VERSION_OFFSET = 60;

/** Ways to spoil a database's bytes, and the status that each must lead to. */
export const SPOILT_FILES = [
  {
    kind: 'cut in half',
    status: 'damaged',
    spoil: bytes => bytes.subarray(0, bytes.length / 2),
  },
  {
    kind: 'cut inside its last page',
    status: 'damaged',
    spoil: bytes => bytes.subarray(0, -100),
  },
  {
    kind: 'not a database',
    status: 'damaged',
    spoil: bytes => Buffer.from(bytes).fill('x', 0, 100),
  },
  { kind: 'zero bytes long', status: 'emptied', spoil: () => Buffer.alloc(0) },
  {
    kind: 'from a newer release',
    status: 'newer',
    spoil(bytes) {
      const copy = Buffer.from(bytes);
      copy.writeUInt32BE(1000, USER_VERSION_OFFSET);
      return copy;
    },
  },
];
