// The Merkle sum tree of docs/solvency.md. A node is `{ hash, sum }`: lower-case hex, and BigInt units.

/** Takes `sha256(text)`, which gives hex, since the server has a far faster one than the phone. */
export function sumTreeWith(sha256) {
  const leafOf = ({ asset, takenAt, owner, salt, amount }) => ({
    hash: sha256(`leaf:${asset}:${takenAt}:${owner}:${salt}:${amount}`),
    sum: amount,
  });

  // With only their total in the hash, each side could be told that the other has nothing.
  const parentOf = (left, right) => ({
    hash: sha256(`node:${left.hash}:${left.sum}:${right.hash}:${right.sum}`),
    sum: left.sum + right.sum,
  });

  /** Gives the node above a row of nodes, and the siblings on the way to it from the one at `place`. */
  function climb(row, place = 0) {
    const path = [];
    let level = row;

    for (let at = place; level.length > 1; at >>= 1) {
      const sibling = level[at ^ 1];
      if (sibling) path.push({ side: at % 2 ? "left" : "right", ...sibling });

      const above = [];
      for (let pair = 0; pair < level.length; pair += 2) {
        const right = level[pair + 1];
        above.push(right ? parentOf(level[pair], right) : level[pair]);
      }
      level = above;
    }

    return { top: level[0], path };
  }

  return { leafOf, parentOf, climb };
}
