import type { Measurement } from '../../utils/lawn/calculator/shapes';
import type { Format } from '../../utils/units/format';

/** The area, or why there is none yet. */
export function measurementWords(measurement: Measurement, format: Format): string {
  switch (measurement.kind) {
    case 'area':
      return format.area(measurement.sqFt);
    case 'noShapes':
      return 'Add a shape';
    case 'missing':
      return `Enter the size of shape ${measurement.shapeNumber}`;
    case 'unreadable':
      return `Check the numbers of shape ${measurement.shapeNumber}`;
    case 'zero':
      return `A side of shape ${measurement.shapeNumber} can’t be 0`;
    case 'nothingLeft':
      return 'Nothing is left after subtracting';
    case 'tooLarge':
      return 'That is too large for a lawn. Check the units.';
  }
}
