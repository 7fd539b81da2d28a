export type ScreenPrivacy = object;

export const deviceScreenPrivacy: ScreenPrivacy = {};
