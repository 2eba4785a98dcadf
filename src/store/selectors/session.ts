import {createSelector} from '@reduxjs/toolkit';
import {i18nFor, pickLanguage} from '../../i18n';
import {monthOf} from '../../rules/calendar';
import {createFormat} from '../../utils/format';
import type {RootState} from '../types';

export const selectToday = (state: RootState) => state.session.today;
export const selectThisMonth = (state: RootState) =>
  monthOf(state.session.today);
export const selectLanguage = ({settings, session}: RootState) =>
  pickLanguage(settings.language, session.region.languageTags);
export const selectTranslator = (state: RootState) =>
  i18nFor(selectLanguage(state)).t;

export const selectFormat = createSelector(
  [
    (state: RootState) => state.profile.currency,
    selectLanguage,
    (state: RootState) => state.session.region,
  ],
  createFormat,
);
