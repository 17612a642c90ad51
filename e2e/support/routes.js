import { existsSync, readdirSync, readFileSync } from 'node:fs';

const AREAS = new URL('../../mobile/src/screens/', import.meta.url);

/** The navigator's routes. They are read as text, because the screens import React Native. */
export const ROUTE_NAMES = readdirSync(AREAS)
  .map((area) => new URL(`${area}/index.js`, AREAS))
  .filter(existsSync)
  .flatMap((index) => readFileSync(index, 'utf8').split('export const screens =')[1].match(/\w+/g));

const addressOf = (route, params = {}) =>
  `/app/${route.replace(/\B[A-Z]/g, '-$&').toLowerCase()}?${new URLSearchParams(params)}`;

export const visit = (page, route, params) => page.goto(addressOf(route, params));

/** A stopped server or a jump in time would fail the icon font's download with an uncaught error. */
export const iconsLoaded = (page) =>
  page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
