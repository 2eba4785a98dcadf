export {parseAmount} from './parseAmount';
export {findPrices} from './photo/findPrices';
