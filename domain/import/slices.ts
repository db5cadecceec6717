export { forEachYielding as visitInSlices, type Yielder } from '../iteration';
