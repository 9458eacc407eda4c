import type * as Native from './AdBanner';

/** AdMob exists only on phones. */
export const AdBanner: typeof Native.AdBanner = () => null;
