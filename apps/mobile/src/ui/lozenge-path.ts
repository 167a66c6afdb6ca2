const CANVAS_SIZE = 600;
const COLUMN_STEP = { x: 33, y: -12 };
const ROW_STEP = { x: 19, y: 52 };
const GRID_RADIUS = 20;

/** Builds one path of every lozenge. A path renders alike on all platforms; a transformed pattern does not. */
export function buildLozengePath(): string {
  const across = { x: (COLUMN_STEP.x + ROW_STEP.x) / 2, y: (COLUMN_STEP.y + ROW_STEP.y) / 2 };
  const down = { x: (ROW_STEP.x - COLUMN_STEP.x) / 2, y: (ROW_STEP.y - COLUMN_STEP.y) / 2 };
  const outline = `l${across.x} ${across.y} ${down.x} ${down.y} ${-across.x} ${-across.y}z`;
  let path = '';
  for (let row = -GRID_RADIUS; row <= GRID_RADIUS; row++) {
    for (let column = -GRID_RADIUS; column <= GRID_RADIUS; column++) {
      const x = column * COLUMN_STEP.x + row * ROW_STEP.x;
      const y = column * COLUMN_STEP.y + row * ROW_STEP.y;
      if (isNearCanvas(x) && isNearCanvas(y)) path += `M${x} ${y}${outline}`;
    }
  }
  return path;
}

function isNearCanvas(coordinate: number): boolean {
  return coordinate > -ROW_STEP.y && coordinate < CANVAS_SIZE + ROW_STEP.y;
}
