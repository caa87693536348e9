import common from './common.json';
import auth from './auth.json';
import home from './home.json';
import settings from './settings.json';
import admin from './admin.json';
import tests from './tests.json';
import authoring from './authoring.json';
import reports from './reports.json';
import performance from './performance.json';
import parents from './parents.json';
import classes from './classes.json';
import material from './material.json';
import assignments from './assignments.json';
import doubts from './doubts.json';
import notifications from './notifications.json';
import announcements from './announcements.json';
import chat from './chat.json';
import fees from './fees.json';
import deletion from './deletion.json';

export const en = {
  common,
  auth,
  home,
  settings,
  admin,
  tests,
  authoring,
  reports,
  performance,
  parents,
  classes,
  material,
  assignments,
  doubts,
  notifications,
  announcements,
  chat,
  fees,
  deletion,
  errors: {
    ...common.errors,
    ...auth.errors,
    ...home.errors,
    ...settings.errors,
    ...admin.errors,
    ...tests.errors,
    ...authoring.errors,
    ...reports.errors,
    ...performance.errors,
    ...parents.errors,
    ...classes.errors,
    ...material.errors,
    ...assignments.errors,
    ...doubts.errors,
    ...notifications.errors,
    ...announcements.errors,
    ...chat.errors,
    ...fees.errors,
    ...deletion.errors,
  },
};
