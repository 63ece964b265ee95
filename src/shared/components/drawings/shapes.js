// Path data for shapes centred on the origin.

export const ellipse = (rx, ry = rx) =>
  `M${-rx} 0a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

export function roundedBox(width, height, radius) {
  const across = width - 2 * radius;
  const down = height - 2 * radius;
  const corner = (x, y) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;

  return [
    `M${-across / 2} ${-height / 2}`,
    `h${across}${corner(1, 1)}`,
    `v${down}${corner(-1, 1)}`,
    `h${-across}${corner(-1, -1)}`,
    `v${-down}${corner(1, -1)}z`,
  ].join("");
}
