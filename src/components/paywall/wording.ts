import type {TFunction} from 'i18next';
import {isPack, type ProductKey} from '../../rules/products';

export const productName = (product: ProductKey, t: TFunction) =>
  isPack(product)
    ? t(`scenarios.${product}.title`)
    : t(`paywall.plans.${product}`);

export const billingPeriod = (product: ProductKey) =>
  product === 'monthly' || product === 'yearly' ? product : 'once';
