import type {Listener} from '../types';

export const followBilling: Listener = () => {};
