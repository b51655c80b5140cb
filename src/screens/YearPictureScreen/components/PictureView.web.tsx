import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { colorOfInk } from '@/components/Patches';
import { fonts, lookOf, type Palette } from '@/theme';
import { MARK, MARK_SIZE } from '@/theme/mark';
import type { Point } from '@/utils/grid/yearGrid';
import {
  PICTURE_PIXEL_RATIO,
  type Badge,
  type Label,
  type YearPicture,
} from '@/utils/grid/yearPicture';
import type { PictureViewProps } from './types';

type Pen = CanvasRenderingContext2D;

function drawPaths(
  pen: Pen,
  paths: { path: string; color: string }[],
  origin: Point,
  scale = 1,
): void {
  pen.save();
  pen.transform(scale, 0, 0, scale, origin.x, origin.y);
  for (const { path, color } of paths) {
    pen.fillStyle = color;
    pen.fill(new Path2D(path));
  }
  pen.restore();
}

function drawLabel(pen: Pen, label: Label, colors: Palette): void {
  const { x, y, width, height, align } = label;
  pen.font = `${label.size}px ${fonts[label.weight]}`;
  pen.fillStyle = colors[label.tone];
  pen.textAlign = align;
  pen.fillText(
    label.text,
    align === 'center' ? x + width / 2 : x,
    y + height / 2,
  );
}

function drawBadge(pen: Pen, { id, x, y, diameter, iconSize }: Badge): void {
  const { color, onColor, icon } = lookOf(id);
  const radius = diameter / 2;
  pen.fillStyle = color;
  pen.beginPath();
  pen.arc(x + radius, y + radius, radius, 0, 2 * Math.PI);
  pen.fill();
  pen.font = `${iconSize}px MaterialDesignIcons`;
  pen.fillStyle = onColor;
  pen.textAlign = 'center';
  pen.fillText(String.fromCodePoint(glyphs[icon]), x + radius, y + radius);
}

function drawPicture(pen: Pen, picture: YearPicture, colors: Palette): void {
  const cells = picture.patches.map(({ ink, path }) => ({
    path,
    color: colorOfInk(ink, colors),
  }));
  pen.setTransform(PICTURE_PIXEL_RATIO, 0, 0, PICTURE_PIXEL_RATIO, 0, 0);
  pen.textBaseline = 'middle';
  pen.fillStyle = colors.background;
  pen.fillRect(0, 0, picture.width, picture.height);
  drawPaths(pen, cells, picture.grid);
  drawPaths(pen, MARK, picture.mark, picture.mark.width / MARK_SIZE);
  picture.badges.forEach(badge => drawBadge(pen, badge));
  picture.labels.forEach(label => drawLabel(pen, label, colors));
}

/** The picture, on a canvas of its full size that is shown smaller. */
export function PictureView({
  picture,
  colors,
  width,
  ref,
}: PictureViewProps): ReactNode {
  const canvas = ref as RefObject<HTMLCanvasElement>;

  useLayoutEffect(() => {
    const pen = canvas.current.getContext('2d') as Pen;
    const draw = (): void => drawPicture(pen, picture, colors);
    draw();
    // Unlike the page, a canvas is not drawn again when a font arrives.
    document.fonts.addEventListener('loadingdone', draw);
    return () => document.fonts.removeEventListener('loadingdone', draw);
  }, [canvas, colors, picture]);

  return (
    <canvas
      ref={canvas}
      width={picture.width * PICTURE_PIXEL_RATIO}
      height={picture.height * PICTURE_PIXEL_RATIO}
      style={{ width }}
    />
  );
}
