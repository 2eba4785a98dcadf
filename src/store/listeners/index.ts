import type {Listener} from '../types';
import {followBilling} from './billing';
import {sweepLeftoverFiles} from './leftoverFiles';
import {syncReminders} from './reminders';
import {followTime} from './time';
import {syncWidget} from './widget';

export const listeners: Listener[] = [
  followTime,
  syncReminders,
  syncWidget,
  followBilling,
  sweepLeftoverFiles,
];
