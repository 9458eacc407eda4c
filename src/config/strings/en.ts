import * as common from './en/common';
import { problems } from './en/problems';
import * as screens from './en/screens';
import { lines, working } from './en/working';
import type { Strings } from './es';

export const en: Strings = { ...common, ...screens, lines, working, problems };
