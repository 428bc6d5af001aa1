import { DataTexture, FloatType, RGBAFormat } from 'three';

const CHANNEL_COUNT = 4;

/** A table of floats for `sampleGrid` in `OVAL_GLSL`. Its columns wrap around a magnetic pole. */
export class GridTexture extends DataTexture {
  private readonly values: Float32Array;

  constructor(columnCount: number, rowCount: number) {
    const values = new Float32Array(CHANNEL_COUNT * columnCount * rowCount);
    super(values, columnCount, rowCount, RGBAFormat, FloatType);
    this.values = values;
    // Otherwise three warns where EXT_color_buffer_float is missing, which sampling does not need.
    this.internalFormat = 'RGBA32F';
  }

  /** `getTexel` returns up to four channels. */
  writeTexels(getTexel: (column: number, row: number) => readonly number[]): void {
    const { width, height } = this.image;
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        this.values.set(getTexel(column, row), CHANNEL_COUNT * (row * width + column));
      }
    }
    this.needsUpdate = true;
  }
}
