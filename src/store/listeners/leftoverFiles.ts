import type {Listener} from '../types';

export const sweepLeftoverFiles: Listener = () => {};
