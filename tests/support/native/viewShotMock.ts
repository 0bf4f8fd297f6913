import { screen } from '@testing-library/react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';
import sharp from 'sharp';

import { getDevice } from './device';

const DRAWING_SIZE_PX = 600;

function serializeShape({ type, props }: ReactTestInstance): string {
  const attributes = ['d', 'x', 'y', 'width', 'height', 'fill', 'stroke', 'strokeWidth']
    .filter((name) => props[name] !== undefined)
    .map((name) => `${name.replace('Width', '-width')}="${props[name]}"`);
  return `<${type === Path ? 'path' : 'rect'} ${attributes.join(' ')}/>`;
}

function serializeDrawing(svg: ReactTestInstance, index: number): string {
  const { width, height, viewBox = `0 0 ${width} ${height}` } = svg.props;
  const shapes = svg.findAll(({ type }) => type === Path || type === Rect).map(serializeShape);
  const size = `width="${DRAWING_SIZE_PX}" height="${DRAWING_SIZE_PX}"`;
  return `<svg y="${index * DRAWING_SIZE_PX}" ${size} viewBox="${viewBox}">${shapes.join('')}</svg>`;
}

/** Rasterises the SVG drawings under the view, such as a QR code. Jest has no layout or text. */
async function captureRef(reference: { current?: unknown }): Promise<string> {
  const instance = reference.current ?? reference;
  const view = screen.UNSAFE_root.find((node) => node.instance === instance);
  const drawings = view.findAllByType(Svg).map(serializeDrawing);
  const height = Math.max(1, drawings.length) * DRAWING_SIZE_PX;
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="${DRAWING_SIZE_PX}" height="${height}">${drawings.join('')}</svg>`;
  const png = await sharp(Buffer.from(markup)).flatten({ background: 'white' }).png().toBuffer();
  return getDevice().fileStore.addCachedFile(png, 'png');
}

export const viewShotMock = {
  captureRef,
  releaseCapture: (uri: string) => void getDevice().fileStore.files.delete(uri),
};
