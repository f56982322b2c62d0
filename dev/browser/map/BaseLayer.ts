import { fonts } from '@quadside/app/src/theme';
import type { MapColors } from '@quadside/app/src/theme/mapColors';
import * as Leaflet from 'leaflet';
import { type AreaKind, type Geometry, projectGeometry } from './geometry';
import { LABEL_STYLES, layOutLabels, type MapLabel } from './labels';

type Scene = Geometry & { labels: MapLabel[]; streetWidth: number };

const MAIN_STREET_WIDTH_RATIO = 1.5;
const sceneByZoom = new Map<number, Scene>();

function getScene(zoom: number): Scene {
  let scene = sceneByZoom.get(zoom);
  if (!scene) {
    const geometry = projectGeometry(zoom);
    const streetWidth = 4.5 * 1.7 ** (zoom - 15);
    scene = { ...geometry, labels: layOutLabels(geometry, zoom), streetWidth };
    sceneByZoom.set(zoom, scene);
  }
  return scene;
}

function buildPath(shapes: { path: Leaflet.Point[] }[]): Path2D {
  const commands = shapes.map(({ path }) => `M${path.map(({ x, y }) => `${x},${y}`).join('L')}`);
  return new Path2D(commands.join(''));
}

function drawShapes(
  context: CanvasRenderingContext2D,
  { areas, streets, streetWidth }: Scene,
  origin: Leaflet.Point,
  colors: MapColors,
) {
  // Canvas coordinates are 32-bit floats, which are too coarse for world pixels at high zoom.
  const toTile = ({ path }: { path: Leaflet.Point[] }) => ({
    path: path.map((point) => point.subtract(origin)),
  });
  function fillAreas(kind: AreaKind) {
    context.fillStyle = colors[kind];
    context.fill(buildPath(areas.filter((area) => area.kind === kind).map(toTile)));
  }
  function strokeStreets(isMain: boolean, color: string, width: number) {
    const path = buildPath(streets.filter((street) => street.isMain === isMain).map(toTile));
    context.strokeStyle = colors.streetEdge;
    context.lineWidth = width + 1.5;
    context.stroke(path);
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(path);
  }

  fillAreas('water');
  fillAreas('campus');
  strokeStreets(false, colors.street, streetWidth);
  // The table has one line for a street that a park interrupts, so parks cover side streets.
  fillAreas('park');
  strokeStreets(true, colors.mainStreet, streetWidth * MAIN_STREET_WIDTH_RATIO);
}

function drawLabels(
  context: CanvasRenderingContext2D,
  labels: MapLabel[],
  origin: Leaflet.Point,
  colors: MapColors,
) {
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = colors.land;
  context.lineWidth = 2.5;
  for (const { kind, text, center, angle } of labels) {
    const { fontSize, color } = LABEL_STYLES[kind];
    context.save();
    context.translate(center.x - origin.x, center.y - origin.y);
    context.rotate(angle);
    context.font = `${fontSize}px ${kind === 'campus' ? fonts.bold : fonts.medium}`;
    context.fillStyle = colors[color];
    if (kind !== 'water') context.strokeText(text, 0, 0);
    context.fillText(text, 0, 0);
    context.restore();
  }
}

/** Draws the bundled geometry on canvases. It makes no network requests. */
export class BaseLayer extends Leaflet.GridLayer {
  constructor(private readonly colors: MapColors) {
    super();
  }

  protected override createTile(coordinates: Leaflet.Coords): HTMLElement {
    const size = this.getTileSize();
    const canvas = document.createElement('canvas');
    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    const context = canvas.getContext('2d');
    if (!context) throw new Error('getContext("2d") returned null');

    const scene = getScene(coordinates.z);
    const origin = coordinates.scaleBy(size);
    const tileCenter = origin.add(size.divideBy(2));
    const nearbyLabels = scene.labels.filter(
      ({ center }) => center.distanceTo(tileCenter) < size.x,
    );
    context.scale(devicePixelRatio, devicePixelRatio);
    context.lineCap = 'round';
    context.lineJoin = 'round';
    drawShapes(context, scene, origin, this.colors);
    drawLabels(context, nearbyLabels, origin, this.colors);
    return canvas;
  }
}
