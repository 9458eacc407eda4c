import * as common from './es/common';
import { problems } from './es/problems';
import * as screens from './es/screens';
import { lines, working } from './es/working';

/** Spanish is the source language: the others are typed against it. */
export const es = { ...common, ...screens, lines, working, problems };

export type Strings = typeof es;
