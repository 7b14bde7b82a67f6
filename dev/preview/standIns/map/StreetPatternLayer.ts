import { type Coords, GridLayer } from 'leaflet';

import type { ColorScheme } from '../../../../app/ui/theme';

export const MAP_PALETTES = {
  light: { land: '#EEEBE4', block: '#E7E3DA', park: '#CFE6C4', water: '#B5D9F2', street: '#FFFFFF', avenue: '#FDEBB8' },
  dark: { land: '#141312', block: '#181716', park: '#17271D', water: '#162C3D', street: '#2B2825', avenue: '#403726' },
};

const TILE_SIZE = 256;
const CELL_SIZE = 42;
const GRID_ANGLE_RADIANS = 0.5;

/** Returns a value from 0 to 1 that depends only on the arguments, so that adjacent tiles agree. */
function hashCell(column: number, row: number, seed: number): number {
  return Math.abs(Math.sin(column * 41.37 + row * 289.13 + seed) * 9871.3) % 1;
}

function drawTile(context: CanvasRenderingContext2D, tile: Coords, colorScheme: ColorScheme): void {
  const palette = MAP_PALETTES[colorScheme];
  const { x: centerX, y: centerY } = tile.add([0.5, 0.5]).multiplyBy(TILE_SIZE / CELL_SIZE);
  const centerColumn = centerX * Math.cos(GRID_ANGLE_RADIANS) + centerY * Math.sin(GRID_ANGLE_RADIANS);
  const centerRow = centerY * Math.cos(GRID_ANGLE_RADIANS) - centerX * Math.sin(GRID_ANGLE_RADIANS);
  const cellRange = TILE_SIZE / CELL_SIZE;

  function fillCells(
    color: string,
    width: number,
    height: number,
    isFilled: (column: number, row: number) => boolean,
  ): void {
    context.beginPath();
    for (let column = Math.floor(centerColumn - cellRange); column < centerColumn + cellRange; column++) {
      for (let row = Math.floor(centerRow - cellRange); row < centerRow + cellRange; row++) {
        if (isFilled(column, row)) {
          context.rect(column - centerColumn, row - centerRow, width, height);
        }
      }
    }
    context.fillStyle = color;
    context.fill();
  }

  context.translate(TILE_SIZE / 2, TILE_SIZE / 2);
  context.rotate(GRID_ANGLE_RADIANS);
  context.scale(CELL_SIZE, CELL_SIZE);
  fillCells(palette.block, 1, 1, (column, row) => hashCell(column, row, 1) < 0.5);
  fillCells(palette.park, 1, 1, (column, row) => hashCell(Math.floor(column / 2), row, 2) < 0.08);
  fillCells(palette.street, 1.1, 0.1, (column, row) => hashCell(column, row, 3) < 0.9);
  fillCells(palette.street, 0.1, 1.1, (column, row) => hashCell(column, Math.floor(row / 3), 4) < 0.7);
  fillCells(palette.water, 1, 0.7, (_, row) => row % 18 === 0);
  fillCells(palette.avenue, 1, 0.24, (_, row) => (row + 4) % 9 === 0);
  fillCells(palette.avenue, 0.24, 1, column => column % 11 === 0);
}

/** Draws a fictional city in place of a tile service. */
export class StreetPatternLayer extends GridLayer {
  private readonly colorScheme: ColorScheme;

  constructor(colorScheme: ColorScheme) {
    super({ tileSize: TILE_SIZE });
    this.colorScheme = colorScheme;
  }

  protected createTile(tile: Coords): HTMLElement {
    const pixelRatio = 2;
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * pixelRatio;
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.scale(pixelRatio, pixelRatio);
    drawTile(context, tile, this.colorScheme);
    return canvas;
  }
}
