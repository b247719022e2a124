/** The Sliprow mark on a 64-unit grid, shared by the app and by the script that renders assets/. */
export const MARK_GRID_SIZE = 64;

const SLIP_OUTLINE =
  'M18 5h28a4 4 0 0 1 4 4v26l-4.5-4-4.5 4-4.5-4-4.5 4-4.5-4-4.5 4-4.5-4-4.5 4V9a4 4 0 0 1 4-4z';
const SLIP_LINES =
  'M22.75 12a1.75 1.75 0 0 0 0 3.5h18.5a1.75 1.75 0 0 0 0-3.5z' +
  'M22.75 20a1.75 1.75 0 0 0 0 3.5h10.5a1.75 1.75 0 0 0 0-3.5z';

/** The slip with its printed lines cut out. Needs the `evenodd` fill rule. */
export const MARK_SLIP_PATH = SLIP_OUTLINE + SLIP_LINES;

export const MARK_CELLS = [
  { x: 14, y: 39.5, width: 10, height: 8, rx: 2.25 },
  { x: 27, y: 39.5, width: 23, height: 8, rx: 2.25 },
  { x: 14, y: 51, width: 10, height: 8, rx: 2.25, opacity: 0.55 },
  { x: 27, y: 51, width: 23, height: 8, rx: 2.25, opacity: 0.55 },
];
