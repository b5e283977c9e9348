// Every function returns SVG path data. Closed shapes run clockwise, so they merge without holes.

/** Template tag that rounds coordinates to two decimals, which keeps path data short. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return String.raw({ raw: commands }, ...values.map((value) => Math.round(value * 100) / 100));
}

export function drawRect(
  left: number,
  top: number,
  width: number,
  height: number,
  radius = 0,
): string {
  if (radius === 0) return formatPath`M${left} ${top}h${width}v${height}h${-width}z`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const drawCorner = (signX: number, signY: number): string =>
    formatPath`a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return [
    formatPath`M${left + radius} ${top}h${innerWidth}`,
    drawCorner(1, 1),
    formatPath`v${innerHeight}`,
    drawCorner(-1, 1),
    formatPath`h${-innerWidth}`,
    drawCorner(-1, -1),
    formatPath`v${-innerHeight}`,
    drawCorner(1, -1),
    "z",
  ].join("");
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  return formatPath`M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 1 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 1 ${-2 * radiusX} 0z`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  return drawEllipse(x, y, radius, radius);
}

export function drawArch(x: number, bottom: number, width: number, height: number): string {
  const radius = width / 2;
  return formatPath`M${x - radius} ${bottom}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${bottom}z`;
}

export function drawSparkle(x: number, y: number, radius: number): string {
  return formatPath`M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}z`;
}

/** Calls drawShape at count evenly spaced offsets, from first to last inclusive. */
export function repeatShape(
  first: number,
  last: number,
  count: number,
  drawShape: (offset: number, index: number) => string,
): string {
  const step = count > 1 ? (last - first) / (count - 1) : 0;
  return Array.from({ length: count }, (_, index) => drawShape(first + index * step, index)).join(
    "",
  );
}

/** Repeats relativePath at count evenly spaced points from (firstX, y) to (lastX, y). */
export function drawRow(
  firstX: number,
  lastX: number,
  count: number,
  y: number,
  relativePath: string,
): string {
  return repeatShape(firstX, lastX, count, (x) => formatPath`M${x} ${y}` + relativePath);
}

/** Repeats relativePath at each of points, given in the SVG form "x,y x,y". */
export function drawCopies(points: string, relativePath: string): string {
  return points
    .split(" ")
    .map((point) => `M${point}${relativePath}`)
    .join("");
}

/** Calls drawShape at count evenly spaced points of a circle, clockwise from its top. */
export function drawRing(
  x: number,
  y: number,
  radius: number,
  count: number,
  drawShape: (x: number, y: number, index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return drawShape(x + radius * Math.sin(angle), y - radius * Math.cos(angle), index);
  }).join("");
}
